import { MAX_FAVOURITES, type LatLng } from '@adey/core';
import { PlacesService } from '../../src/places/places.service';
import { TEST_START_TIME, useTestServer, type TestUser } from '../support';
import { getOutcome, getPointNorth } from '../trips/trip-steps';
import { getBundledPlace } from './bundled-place';

const server = useTestServer();
let hana: TestUser;

beforeEach(async () => {
  hana = await server.createPassenger();
});

function getPoint(name: string, kmNorth = 0) {
  return getPointNorth(kmNorth, getBundledPlace(name));
}

describe('GET /places/search', () => {
  async function searchPlaces(query: object) {
    return (await hana.get('/places/search').query(query).expect(200)).body.items;
  }

  it('gives both names, the kind, the area and the distance', async () => {
    const [result] = await searchPlaces({ q: 'edna', ...getPoint('Edna Mall', 2) });
    expect(result).toEqual({
      name: 'Edna Mall',
      nameAm: 'ኤድና ሞል',
      address: 'Edna Mall, Bole',
      addressEn: 'Edna Mall, Bole',
      addressAm: 'ኤድና ሞል፣ ቦሌ',
      ...getPoint('Edna Mall'),
      kind: 'mall',
      area: 'Bole',
      areaAm: 'ቦሌ',
      inside: true,
      distanceKm: 2,
    });
  });

  it('marks a town as outside the service area', async () => {
    const [result] = await searchPlaces({ q: 'Debre Zeit' });
    expect(result).toMatchObject({ name: 'Bishoftu', inside: false });
  });

  it('gives an empty list for blank text', async () => {
    expect(await searchPlaces({ q: ' ' })).toEqual([]);
  });
});

describe('GET /places/reverse', () => {
  async function reverseGeocode(point: LatLng) {
    return (await hana.get('/places/reverse').query(point).expect(200)).body;
  }

  it('names a nearby landmark and its sub-city', async () => {
    expect(await reverseGeocode(getPoint('Edna Mall', -0.05))).toMatchObject({
      address: 'Near Edna Mall, Bole',
      addressAm: 'ኤድና ሞል አጠገብ፣ ቦሌ',
      inside: true,
    });
  });

  it('names only the area far from any landmark', async () => {
    expect(await reverseGeocode(getPoint('Endoro', 0.5))).toMatchObject({ address: 'Endoro' });
  });

  it('names the town of a point outside the city', async () => {
    const result = await reverseGeocode(getPoint('Sebeta', 1));
    expect(result).toMatchObject({ address: 'Sebeta', inside: false });
  });

  it('says that a distant point is outside the city', async () => {
    const result = await reverseGeocode({ lat: 40.7, lng: -74 });
    expect(result).toMatchObject({ address: 'Outside Addis Ababa', inside: false });
  });
});

describe('GET /directions', () => {
  it('gives a straight segment, 1.3 times its length, and the time at 20 km/h', async () => {
    const points = [getPoint('Kera'), getPoint('Kera', 10)];
    const [from, to] = points.map(({ lat, lng }) => `${lat},${lng}`);
    const response = await hana.get('/directions').query({ from, to }).expect(200);
    expect(response.body).toEqual({ points, km: 13, minutes: 39 });
  });

  it.each(['9', ',', '9,38,1', '91,38', 'a,b'])('refuses from=%s', async (from) => {
    const response = await hana.get('/directions').query({ from, to: '9,38.7' }).expect(400);
    expect(response.body.fields).toEqual({ from: 'invalid' });
  });
});

describe('localizeStop', () => {
  it.each([
    ['Edna Mall, Bole', 'Edna Mall, Bole', 'ኤድና ሞል፣ ቦሌ'],
    ['ኤድና ሞል', 'Edna Mall', 'ኤድና ሞል'],
    ['ኤድና ሞል አጠገብ፣ ቦሌ', 'Near Edna Mall, Bole', 'ኤድና ሞል አጠገብ፣ ቦሌ'],
    ['Blue gate', 'Blue gate', 'ኤድና ሞል አጠገብ፣ ቦሌ (Blue gate)'],
    ['ሰማያዊ በር', 'Near Edna Mall, Bole (ሰማያዊ በር)', 'ሰማያዊ በር'],
  ])('makes "%s" readable in both languages', (address, addressEn, addressAm) => {
    const stop = { address, ...getPoint('Edna Mall') };
    const localizedStop = server.app.get(PlacesService).localizeStop(stop);
    expect(localizedStop).toEqual({ ...stop, addressEn, addressAm });
  });
});

describe('describeArea', () => {
  it('names the neighbourhood and not the building', () => {
    const area = server.app.get(PlacesService).describeArea(getPoint('Radisson Blu'));
    expect(area).toEqual({ en: 'Kazanchis', am: 'ካዛንቺስ' });
  });
});

describe('favourites', () => {
  const home = { label: 'Home', address: 'Gerji, Bole', ...getPoint('Gerji') };

  async function createFavourite(values = {}) {
    return (await hana.post('/favourites', { ...home, ...values }).expect(201)).body;
  }

  async function listFavourites(user = hana) {
    return (await user.get('/favourites').expect(200)).body.items;
  }

  it('saves a favourite with its address in both languages', async () => {
    expect(await createFavourite()).toEqual({
      ...home,
      id: expect.any(String),
      ownerId: hana.id,
      addressEn: 'Gerji, Bole',
      addressAm: 'ገርጂ፣ ቦሌ',
      createdAt: TEST_START_TIME.toISOString(),
    });
  });

  it('keeps the order of saving after a rename', async () => {
    const first = await createFavourite();
    const second = await createFavourite({ label: 'Work' });
    await hana.patch(`/favourites/${first.id}`, { label: 'ቤት' }).expect(200);
    expect(await listFavourites()).toEqual([{ ...first, label: 'ቤት' }, second]);
  });

  it('moves a favourite and keeps its label', async () => {
    const { id } = await createFavourite();
    const stop = { address: 'Piassa, Arada', ...getPoint('Piassa') };
    await hana.patch(`/favourites/${id}`, stop).expect(200);
    expect(await listFavourites()).toMatchObject([{ label: 'Home', ...stop }]);
  });

  it('deletes a favourite', async () => {
    const { id } = await createFavourite();
    await hana.delete(`/favourites/${id}`).expect(200);
    expect(await listFavourites()).toEqual([]);
  });

  it('saves once on a double tap', async () => {
    await Promise.all([createFavourite(), createFavourite()]);
    expect(await listFavourites()).toHaveLength(1);
  });

  it('lets only the owner see, edit or delete a favourite', async () => {
    const favourite = await createFavourite();
    const stranger = await server.createPassenger();
    await stranger.patch(`/favourites/${favourite.id}`, { label: 'Mine' }).expect(404);
    await stranger.delete(`/favourites/${favourite.id}`).expect(404);
    expect(await listFavourites(stranger)).toEqual([]);
    expect(await listFavourites()).toEqual([favourite]);
  });

  it.each([
    [0, '400 invalid_input'],
    [40, '201'],
    [41, '400 invalid_input'],
  ])('answers a label of %i Amharic letters with %s', async (length, expectedOutcome) => {
    const request = hana.post('/favourites', { ...home, label: 'ቤ'.repeat(length) });
    expect(await getOutcome(request)).toBe(expectedOutcome);
  });

  it('refuses a favourite outside the service area', async () => {
    const request = hana.post('/favourites', { ...home, ...getPoint('Bishoftu') });
    expect(await getOutcome(request)).toBe('400 outside_service_area');
  });

  it('holds the limit against parallel saves', async () => {
    const outcomes = await Promise.all(
      Array.from({ length: MAX_FAVOURITES + 1 }, (_, index) =>
        getOutcome(hana.post('/favourites', { ...home, label: `Place ${index}` })),
      ),
    );
    expect(outcomes.filter((outcome) => outcome !== '201')).toEqual([
      '409 favourite_limit_reached',
    ]);
  });
});
