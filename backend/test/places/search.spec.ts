import { isInsideServiceArea, type LatLng } from '@adey/core';
import fc from 'fast-check';
import type { CatalogPlace } from '../../src/places/catalog-place';
import { BUNDLED_PLACES } from '../../src/places/data';
import { AREAS } from '../../src/places/data/areas';
import { PlaceCatalog } from '../../src/places/place-catalog';
import { getBundledPlace } from './bundled-place';
import { HELD_OUT_QUERIES } from './held-out-queries';
import { TUNING_QUERIES } from './tuning-queries';

const catalog = new PlaceCatalog();

function searchNames(text: string, position?: LatLng) {
  return catalog.searchPlaces(text, 3, position).map(({ name }) => name);
}

describe('bundled places', () => {
  const cityPlaces = BUNDLED_PLACES.filter(({ kind }) => kind !== 'town');

  it('number at least 800 in the city', () => {
    expect(cityPlaces.length).toBeGreaterThanOrEqual(800);
  });

  it('lie inside the service area, apart from the towns', () => {
    expect(BUNDLED_PLACES.filter(isInsideServiceArea)).toEqual(cityPlaces);
  });

  it('cover every sub-city', () => {
    expect(new Set(BUNDLED_PLACES.map(({ areaId }) => areaId))).toEqual(
      new Set(Object.keys(AREAS)),
    );
  });

  it('have unique ids', () => {
    expect(catalog.listPlaces()).toHaveLength(BUNDLED_PLACES.length);
  });

  it('have an Amharic name without Latin letters', () => {
    const amharicName = /^[\p{Script=Ethiopic}\d /]+$/u;
    expect(BUNDLED_PLACES.filter(({ nameAm }) => !amharicName.test(nameAm))).toEqual([]);
  });

  it.each(['name', 'nameAm'] as const)('each come first in a search for their own %s', (key) => {
    const misses = BUNDLED_PLACES.filter((place) => searchNames(place[key])[0] !== place.name);
    expect(misses.map((place) => [place[key], searchNames(place[key])[0]].join(' > '))).toEqual([]);
  });
});

describe('spelling', () => {
  it.each([
    ['ቦሌ መድኃኔዓለም', 'ቦሌ መድሃኒዓለም', 'Bole Medhanialem'],
    ['ካዛንቺስ', 'ካዛንችስ', 'Kazanchis'],
    ['Kality', 'Kaliti', 'Kality'],
    ['Piazza', 'Piassa', 'Piassa'],
    ['Kirkos', 'Cherkos', 'Kirkos'],
    ['Summit', 'Semit', 'Summit'],
    ['5 Kilo', 'Amist Kilo', 'Amist Kilo'],
    ['Sar Bet', 'Sarbet', 'Sarbet'],
    ['Meskel Square', 'Meskel Adebabay', 'Meskel Square'],
    ['Megenagna', 'Megwnagna', 'Megenagna'],
    ['Edna Mall', 'edna m', 'Edna Mall'],
  ])('gives %s and %s the same first result', (firstText, secondText, expectedName) => {
    expect([searchNames(firstText)[0], searchNames(secondText)[0]]).toEqual([
      expectedName,
      expectedName,
    ]);
  });

  it.each([
    ['tuning', TUNING_QUERIES],
    ['held-out', HELD_OUT_QUERIES],
  ])('ranks the place in the first three for 95%% of the %s queries', (_name, queries) => {
    const hits = queries.filter(([text, expectedName]) => searchNames(text).includes(expectedName));
    expect(hits.length / queries.length).toBeGreaterThanOrEqual(0.95);
  });

  it.each(['', '%', '.*', 'qxzvbnm'])('finds nothing for "%s"', (text) => {
    expect(searchNames(text)).toEqual([]);
  });

  it('never throws, whatever the text', () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 40 });
    fc.assert(
      fc.property(anyText, (text) => Array.isArray(searchNames(text))),
      { seed: 5 },
    );
  });
});

describe('ranking', () => {
  const piassa = getBundledPlace('Piassa');
  const gerji = getBundledPlace('Gerji');
  const localBank = { nameAm: '', altNames: [], kind: 'bank', prominence: 'local' };
  const branches = [
    { ...piassa, ...localBank, id: 'first', name: 'Zemen Bank Piassa' },
    { ...piassa, ...localBank, id: 'second', name: 'Enat Bank' },
    { ...gerji, ...localBank, id: 'third', name: 'Enat Bank' },
  ] as CatalogPlace[];

  beforeAll(() => branches.forEach((branch) => catalog.setPlace(branch)));
  afterAll(() => branches.forEach(({ id }) => catalog.removePlace(id)));

  it('puts a famous place above a bank branch named after it', () => {
    expect(searchNames('Piassa')[0]).toBe('Piassa');
  });

  it('puts the branch first when the query names the bank', () => {
    expect(searchNames('zemen piassa')[0]).toBe('Zemen Bank Piassa');
  });

  it('breaks a tie by nearness', () => {
    expect(catalog.searchPlaces('Enat Bank', 1, piassa)[0]?.id).toBe('second');
    expect(catalog.searchPlaces('Enat Bank', 1, gerji)[0]?.id).toBe('third');
  });
});
