// Prints the accuracy and speed of place search, with the bundled places and with 10,000.
import { CITY_CENTRE } from '@adey/core';
import type { CatalogPlace } from '../src/places/catalog-place';
import { BUNDLED_PLACES } from '../src/places/data';
import { PlaceCatalog } from '../src/places/place-catalog';
import { PlacesService } from '../src/places/places.service';
import { HELD_OUT_QUERIES } from '../test/places/held-out-queries';
import { TUNING_QUERIES } from '../test/places/tuning-queries';
import { getPercentile } from './support/statistics';

const LARGE_PLACE_COUNT = 10_000;
const RUNS_PER_QUERY = 9;
const SYLLABLES = 'a be che da fi ge ha ka le me ni ra se she te wo ya ze'.split(' ');
const BUSINESSES = [
  ['Bank', 'ባንክ'],
  ['Hotel', 'ሆቴል'],
  ['Cafe', 'ካፌ'],
  ['School', 'ትምህርት ቤት'],
  ['Pharmacy', 'መድኃኒት ቤት'],
  ['Restaurant', 'ምግብ ቤት'],
];

/** A different word for each `index`. */
function generateWord(index: number): string {
  const digits = [...(index * 7 + 400).toString(SYLLABLES.length)].reverse();
  return digits.map((digit) => SYLLABLES[parseInt(digit, SYLLABLES.length)]).join('');
}

/** Each business is named after a bundled place, so that it competes for the same queries. */
function* generateBusinesses(): Generator<CatalogPlace> {
  for (let index = 0; ;) {
    for (const [word, wordAm] of BUSINESSES) {
      for (const place of BUNDLED_PLACES) {
        index += 1;
        yield {
          ...place,
          id: String(index),
          name: `${generateWord(index)} ${word} ${place.name.split(' ')[0]}`,
          nameAm: `${place.nameAm.split(' ')[0]} ${wordAm}`,
          altNames: [],
          kind: 'other',
          prominence: 'local',
        };
      }
    }
  }
}

function measureSearch(catalog: PlaceCatalog): object {
  const places = new PlacesService(catalog);
  const searchNames = (text: string): string[] =>
    places.searchPlaces(text, CITY_CENTRE).map(({ name }) => name);
  const countHits = (queries: typeof TUNING_QUERIES, maxRank: number): number =>
    queries.filter(([text, name]) => searchNames(text).slice(0, maxRank).includes(name)).length;
  const measureMs = (text: string): number => {
    const startMs = performance.now();
    searchNames(text);
    return performance.now() - startMs;
  };
  const timesMs = [...TUNING_QUERIES, ...HELD_OUT_QUERIES].map(([text]) => {
    const runTimesMs = Array.from({ length: RUNS_PER_QUERY }, () => measureMs(text));
    return Number(getPercentile(runTimesMs, 0.5).toFixed(2));
  });

  return {
    places: catalog.listPlaces().length,
    'tuning, top 3': countHits(TUNING_QUERIES, 3),
    'held out, top 3': countHits(HELD_OUT_QUERIES, 3),
    'held out, first': countHits(HELD_OUT_QUERIES, 1),
    'median ms': getPercentile(timesMs, 0.5),
    'p95 ms': getPercentile(timesMs, 0.95),
    'max ms': getPercentile(timesMs, 1),
  };
}

const catalog = new PlaceCatalog();
const bundledFigures = measureSearch(catalog);
const businesses = generateBusinesses();
for (let count = BUNDLED_PLACES.length; count < LARGE_PLACE_COUNT; count += 1) {
  catalog.setPlace(businesses.next().value);
}
console.table([bundledFigures, measureSearch(catalog)]);
