import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, PAGE_SIZE, type OperatorPlace } from '@adey/core';
import { auditEntries } from '../../src/database/schema/audit';
import { places } from '../../src/database/schema/places';
import { useTestServer, type TestUser } from '../support';
import { getOutcome } from '../trips/trip-steps';
import { getBundledPlace } from './bundled-place';

const BAKERY = { name: 'Tsedal Bakery', nameAm: 'ፀዳል ዳቦ ቤት', lat: 9.0123, lng: 38.7456 };
const HEADER = 'name_en,name_am,lat,lng';
const BAKERY_ROW = 'Tsedal Bakery,ፀዳል ዳቦ ቤት,9.0123,38.7456';

const server = useTestServer();
let meron: TestUser;

beforeEach(async () => {
  meron = await server.createOperator();
  await server.runDueWork();
});

async function searchPlaces(q: string) {
  return (await meron.get('/places/search').query({ q }).expect(200)).body.items;
}

function readStoredPlaces() {
  return server.db.select().from(places).orderBy(places.revision);
}

describe('editing places', () => {
  function postPlace(values = {}) {
    return meron.post('/operator/places', { ...BAKERY, kind: 'other', ...values });
  }

  function putEdnaMall(values = {}) {
    const body = { ...getBundledPlace('Edna Mall'), altNames: '', ...values };
    return meron.put('/operator/places/edna-mall', body);
  }

  it('makes an added place searchable at once, in its sub-city', async () => {
    await postPlace({ altNames: 'Corner Oven' }).expect(201);
    expect((await searchPlaces('corner oven'))[0]).toMatchObject({ ...BAKERY, area: 'Lideta' });
  });

  it('lists the latest change first, in pages', async () => {
    await postPlace().expect(201);
    const firstPage = (await meron.get('/operator/places').expect(200)).body;
    const secondPage = (await meron.get(`/operator/places?cursor=${firstPage.next}`)).body;
    const ids = [...firstPage.items, ...secondPage.items].map(({ id }: OperatorPlace) => id);
    expect(firstPage.items[0]).toMatchObject({ ...BAKERY, bundled: false });
    expect(new Set(ids).size).toBe(2 * PAGE_SIZE);
  });

  it.each([
    [{ name: ' ', nameAm: '' }, '400 invalid_input'],
    [{ lat: 8.75 }, '400 outside_service_area'],
    [{ lat: 8.75, kind: 'town' }, '201'],
  ])('answers %j with %s', async (values, expectedOutcome) => {
    expect(await getOutcome(postPlace(values))).toBe(expectedOutcome);
  });

  it('adds a place once when it is sent twice in parallel', async () => {
    const outcomes = await Promise.all([postPlace(), postPlace()].map(getOutcome));
    expect(outcomes.sort()).toEqual(['201', '409 place_exists']);
  });

  it('replaces a bundled place with its correction', async () => {
    await putEdnaMall({ lat: 8.998 }).expect(200);
    const results = await searchPlaces('Edna Mall');
    expect(results.filter(({ name }: OperatorPlace) => name === 'Edna Mall')).toMatchObject([
      { lat: 8.998 },
    ]);
  });

  it('accepts one of two parallel corrections', async () => {
    const requests = [putEdnaMall({ lat: 8.998 }), putEdnaMall({ lat: 8.999 })];
    expect((await Promise.all(requests.map(getOutcome))).sort()).toEqual([
      '200',
      '409 place_changed',
    ]);
  });

  it('keeps a deleted bundled place out of search after a restart', async () => {
    await meron.delete('/operator/places/zefmesh-grand-mall').expect(200);
    await server.restart();
    expect(await searchPlaces('Zefmesh')).toEqual([]);
  });

  it('loads in its next sweep a place that another server stored', async () => {
    await server.db.insert(places).values({ ...BAKERY, id: 'other', altNames: [], kind: 'other' });
    await server.runDueWork();
    expect((await searchPlaces('Tsedal Bakery'))[0]).toMatchObject(BAKERY);
  });

  it('records who saved and who deleted a place', async () => {
    const { body } = await postPlace().expect(201);
    await meron.delete(`/operator/places/${body.id}`).expect(200);
    const entry = { operatorId: meron.id, details: { placeName: BAKERY.name } };
    expect(await server.db.select().from(auditEntries)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ ...entry, action: 'place_saved' }),
        expect.objectContaining({ ...entry, action: 'place_removed' }),
      ]),
    );
  });
});

describe('importing places', () => {
  function postFile(content: string | Buffer, path = '/operator/places/import') {
    return meron.post(path).attach('file', Buffer.from(content), 'places.csv');
  }

  async function importLines(...lines: string[]) {
    return (await postFile(lines.join('\n')).expect(200)).body;
  }

  it.each([
    ['a plain file', `${HEADER}\n${BAKERY_ROW}\n`],
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${BAKERY_ROW}\r\n`],
    ['mixed line endings', `${HEADER}\r\n${BAKERY_ROW}\n,,,\r`],
    [
      'semicolons and decimal commas',
      'name_en;name_am;lat;lng\nTsedal Bakery;ፀዳል ዳቦ ቤት;9,0123;38,7456',
    ],
    ['exponents', `${HEADER}\nTsedal Bakery,ፀዳል ዳቦ ቤት,9.0123E+00,3.87456E+01`],
    ['tabs', `${HEADER}\n${BAKERY_ROW}`.replaceAll(',', '\t')],
    ['titles in other forms', `NAME_EN, Name (am) ,Latitude,Longitude\n${BAKERY_ROW}`],
    ['empty rows', `${HEADER}\n\n,,,\n${BAKERY_ROW}\n , ,,\n`],
    ['a title above the header', `Places, March; checked\n\n${HEADER}\n${BAKERY_ROW}`],
    [
      'other and reordered columns',
      'id,lng,lat,name_am,name_en\n7,38.7456,9.0123,ፀዳል ዳቦ ቤት,Tsedal Bakery',
    ],
    ['padded and quoted cells', `${HEADER}\n" Tsedal  Bakery", "ፀዳል ዳቦ ቤት","9,0123", 38.7456° `],
  ])('reads %s', async (_description, content) => {
    const { body } = await postFile(content).expect(200);
    expect(body).toMatchObject({ added: 1, updated: 0, refused: [] });
    expect(await readStoredPlaces()).toMatchObject([BAKERY]);
  });

  it('reads other names and a kind', async () => {
    await importLines(`${HEADER},alt_names,kind`, `${BAKERY_ROW},Oven|Corner,Supermarket`);
    expect(await readStoredPlaces()).toMatchObject([
      { altNames: ['Oven', 'Corner'], kind: 'market' },
    ]);
  });

  it.each([
    ['missing_name', ',,9.01,38.76'],
    ['name_too_long', `${'a'.repeat(151)},,9.01,38.76`],
    ['unreadable_name', 'Cafe,???,9.01,38.76'],
    ['unreadable_name', 'Ca\0fe,,9.01,38.76'],
    ['missing_coordinates', 'Cafe,,9.01'],
    ['invalid_coordinates', 'Cafe,,nine,38.76'],
    ['swapped_coordinates', 'Cafe,,38.76,9.01'],
    ['outside_service_area', 'Cafe,,8.75,38.98'],
    ['too_many_cells', 'Cafe,,9,01,38,76'],
    ['unclosed_quote', '"Cafe,,9.01,38.76\nBar,,9.02,38.76'],
  ])('names a row with the cause %s, and imports the rest', async (code, line) => {
    const result = await importLines('Title', HEADER, '', BAKERY_ROW, line);
    expect(result).toMatchObject({ added: 1, refused: [{ row: 5, code }] });
  });

  it.each([
    ['400 import_header_missing', 'an empty file', ''],
    ['400 import_header_missing', 'a file without lng', 'name_en,lat\nCafe,9.01'],
    ['400 import_not_utf8', 'UTF-16', Buffer.from(`\uFEFF${HEADER}`, 'utf16le')],
    ['413 payload_too_large', 'over 10 MB', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
    ['413 import_too_large', 'too many rows', HEADER + '\n,,,'.repeat(MAX_IMPORT_ROWS)],
    ['413 import_too_large', 'a million columns', ','.repeat(1_000_000)],
  ])('answers %s to %s', async (expectedOutcome, _description, content) => {
    expect(await getOutcome(postFile(content))).toBe(expectedOutcome);
  });

  it('refuses a request without a file', async () => {
    const response = await meron.post('/operator/places/import').expect(400);
    expect(response.body.fields).toEqual({ file: 'required' });
  });

  it('stores nothing for a preview', async () => {
    const response = await postFile(`${HEADER}\n${BAKERY_ROW}`, '/operator/places/import/preview');
    expect(response.body).toMatchObject({ added: 1, sample: [BAKERY] });
    expect(await readStoredPlaces()).toEqual([]);
  });

  it('changes nothing when a file is imported again, even with a chain of namesakes', async () => {
    // Each row is about 65 m from the next.
    const rows = Array.from({ length: 600 }, (_, index) => {
      const lat = 9 + (index % 3) * 0.0006;
      return `Kiosk ${100 + Math.floor(index / 3)},,${lat},38.76`;
    });
    await importLines(HEADER, ...rows);
    const storedPlaces = await readStoredPlaces();

    expect(await importLines(HEADER, ...rows)).toMatchObject({
      added: 0,
      updated: 600,
      changed: 0,
    });
    expect(await readStoredPlaces()).toEqual(storedPlaces);
  });

  it('adds no duplicates when a file is imported twice in parallel', async () => {
    await Promise.all([importLines(HEADER, BAKERY_ROW), importLines(HEADER, BAKERY_ROW)]);
    expect(await readStoredPlaces()).toHaveLength(1);
  });

  it('updates a listed place, and keeps what the row leaves empty', async () => {
    await importLines(HEADER, BAKERY_ROW);
    const result = await importLines(HEADER, 'Tsedal Bakery,,9.0125,38.7456');
    expect(result).toMatchObject({ added: 0, updated: 1, changed: 1 });
    expect(await readStoredPlaces()).toMatchObject([{ ...BAKERY, lat: 9.0125 }]);
  });

  it('leaves a famous place first and unmoved', async () => {
    const { name, lat, lng } = getBundledPlace('Piassa');
    await importLines(HEADER, `Piazza,,${lat + 0.001},${lng}`, 'Piassa,,8.95,38.76');
    expect((await searchPlaces('Piassa'))[0]).toMatchObject({ name, lat, lng });
  });

  it('records the import in the audit log', async () => {
    await importLines(HEADER, BAKERY_ROW);
    expect(await server.db.select().from(auditEntries)).toMatchObject([
      { action: 'places_imported', details: { importCounts: { added: 1, updated: 0 } } },
    ]);
  });
});
