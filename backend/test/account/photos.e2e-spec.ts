import { MAX_PHOTO_BYTES } from '@adey/core';
import sharp from 'sharp';
import { useTestServer, type HttpClient } from '../support';
import { createTripSteps, getOutcome, putOnline } from '../trips/trip-steps';
import { createApplicationSteps, createImage, putApplication } from './application-steps';

const server = useTestServer();
const { createApprovedDriver, createNewDriver, listPhotoFiles } = createApplicationSteps(server);
const { driveTrip } = createTripSteps(server);

function putPhoto(user: HttpClient, content: Buffer) {
  return user.put('/account/photo').attach('photo', content, 'photo.jpg');
}

async function getStoredMetadata(content: Buffer) {
  const hana = await server.createPassenger();
  const { body: user } = await putPhoto(hana, content).expect(200);
  const { body: stored } = await hana
    .get(user.photoUrl)
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
  return sharp(stored).metadata();
}

/** A JPEG whose header declares 20,000 × 20,000 pixels. */
async function createGiantJpeg() {
  const jpeg = await createImage().jpeg().toBuffer();
  const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(20_000, frameHeaderIndex + 5);
  jpeg.writeUInt16BE(20_000, frameHeaderIndex + 7);
  return jpeg;
}

describe('an uploaded photo', () => {
  it('loses its GPS tags', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '9/1 1/1 0/1' };
    const tagged = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
    expect((await sharp(tagged).metadata()).exif).toBeDefined();
    expect((await getStoredMetadata(tagged)).exif).toBeUndefined();
  });

  it('is turned upright', async () => {
    const sideways = await createImage(80, 60).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await getStoredMetadata(sideways)).toMatchObject({ width: 60, height: 80 });
  });

  it('is scaled down', async () => {
    const large = await createImage(2000, 1000).webp().toBuffer();
    expect(await getStoredMetadata(large)).toMatchObject({ width: 640, height: 320 });
  });

  it.each([
    [MAX_PHOTO_BYTES, '200'],
    [MAX_PHOTO_BYTES + 1, '413 photo_too_large'],
  ])('of %d bytes gets %s', async (byteCount, expectedOutcome) => {
    const padded = Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
    expect(await getOutcome(putPhoto(await server.createPassenger(), padded))).toBe(
      expectedOutcome,
    );
  });

  it.each<[string, () => Promise<Buffer> | Buffer]>([
    ['text', () => Buffer.from('not an image')],
    ['empty', () => Buffer.alloc(0)],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['truncated', async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 900)],
    ['400 megapixels', createGiantJpeg],
  ])('is refused when it is %s', async (_description, createContent) => {
    const { body } = await putPhoto(await server.createPassenger(), await createContent()).expect(
      400,
    );
    expect(body).toMatchObject({ code: 'invalid_photo', fields: { photo: 'invalid_photo' } });
  });

  it('replaces the previous file', async () => {
    const hana = await server.createPassenger();
    const photo = await createImage().jpeg().toBuffer();
    await putPhoto(hana, photo).expect(200);
    await putPhoto(hana, photo).expect(200);
    expect(await listPhotoFiles(hana.id)).toHaveLength(1);
  });

  it('can be removed by a passenger', async () => {
    const hana = await server.createPassenger();
    await putPhoto(hana, await createImage().jpeg().toBuffer()).expect(200);
    expect((await hana.delete('/account/photo').expect(200)).body.photoUrl).toBeNull();
    expect(await listPhotoFiles(hana.id)).toEqual([]);
  });

  it('is not stored when the other photo of an application is invalid', async () => {
    const driver = await createNewDriver();
    const files = {
      licencePhoto: await createImage().jpeg().toBuffer(),
      portrait: Buffer.from('x'),
    };
    await putApplication(driver, {}, files).expect(400);
    expect(await listPhotoFiles(driver.id)).toEqual([]);
  });
});

describe("a driver's photos", () => {
  async function getStatusByReader(urlField: 'licencePhotoUrl' | 'portraitUrl') {
    const { driver, application, operator } = await createApprovedDriver();
    const herPassenger = await server.createPassenger();
    await putOnline(driver, 1).expect(200);
    await driveTrip(herPassenger, driver, 'assigned');
    const otherPassenger = await server.createPassenger();
    const otherDriver = await server.createDriver();
    const readers = {
      driver,
      operator,
      herPassenger,
      otherPassenger,
      otherDriver,
      anonymous: server.anonymous,
    };
    const statusByReader: Record<string, number> = {};
    for (const [name, reader] of Object.entries(readers)) {
      statusByReader[name] = (await reader.get(application[urlField]!)).status;
    }
    return statusByReader;
  }

  const COMMON_STATUSES = {
    driver: 200,
    operator: 200,
    otherPassenger: 404,
    otherDriver: 404,
    anonymous: 401,
  };

  it('show the licence to her and to operators only', async () => {
    expect(await getStatusByReader('licencePhotoUrl')).toEqual({
      ...COMMON_STATUSES,
      herPassenger: 404,
    });
  });

  it('also show the portrait to her passengers', async () => {
    expect(await getStatusByReader('portraitUrl')).toEqual({
      ...COMMON_STATUSES,
      herPassenger: 200,
    });
  });

  it('stay out of shared caches', async () => {
    const { driver, application } = await createApprovedDriver();
    await driver.get(application.licencePhotoUrl).expect('Cache-Control', /^private/);
  });

  it('give 404 when the file is missing', async () => {
    const driver = await server.createDriver();
    expect(await getOutcome(driver.get(`/photos/${driver.user.photoId}`))).toBe('404 not_found');
  });
});

it('refuses a multipart field name with an array index', async () => {
  const driver = await server.createDriver();
  const response = await driver.put('/driver/application').field('name[4294967294]', 'Selam');
  expect([response.status, response.body.code]).toEqual([400, 'invalid_input']);
});
