import { getDistanceKm, type PlaceDetails } from '@adey/core';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { toPlaceDetails, type CatalogPlace } from '../../places/catalog-place';
import type { PlaceWrite } from '../../places/place-store.service';
import { DuplicateFinder } from './duplicate-finder';

const ITEMS_PER_EVENT_LOOP_TURN = 500;

type ListedPlace = PlaceDetails & Pick<CatalogPlace, 'id' | 'prominence'>;

export interface ImportPlan {
  addedPlaces: PlaceWrite[];
  changedPlaces: PlaceWrite[];
}

async function forEachYielding<Item>(items: Item[], visit: (item: Item) => void): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    visit(item);
  }
}

/** A bundled place only gains other names. For the rest, an empty cell keeps the listed value. */
function mergeRow(place: ListedPlace, row: PlaceDetails): PlaceDetails {
  if (place.prominence !== 'local') {
    const altNames = [...new Set([...place.altNames, ...row.altNames])];
    return { ...toPlaceDetails(place), altNames };
  }
  return {
    name: row.name || place.name,
    nameAm: row.nameAm || place.nameAm,
    altNames: row.altNames.length > 0 ? row.altNames : place.altNames,
    kind: row.kind === 'other' ? place.kind : row.kind,
    lat: row.lat,
    lng: row.lng,
  };
}

/** Decides which of `rows` are new, and what the others change in `listedPlaces`. */
export async function planImport(
  listedPlaces: ListedPlace[],
  rows: PlaceDetails[],
): Promise<ImportPlan> {
  const finder = new DuplicateFinder<ListedPlace>();
  await forEachYielding(listedPlaces, (place) => finder.addPlace(place));

  const addedPlaces: ListedPlace[] = [];
  // Only its nearest row applies to a place, so importing a file again changes nothing.
  const nearestRows = new Map<ListedPlace, PlaceDetails>();
  await forEachYielding(rows, (row) => {
    let place = finder.findDuplicate(row);
    if (!place) {
      place = { ...row, id: randomUUID(), prominence: 'local' };
      finder.addPlace(place);
      addedPlaces.push(place);
    }
    const earlierRow = nearestRows.get(place);
    if (!earlierRow || getDistanceKm(place, row) < getDistanceKm(place, earlierRow)) {
      nearestRows.set(place, row);
    }
  });

  const changedPlaces: PlaceWrite[] = [];
  await forEachYielding([...nearestRows], ([place, row]) => {
    const details = mergeRow(place, row);
    if (!isDeepStrictEqual(details, toPlaceDetails(place))) {
      changedPlaces.push({ ...details, id: place.id });
    }
  });
  return { addedPlaces, changedPlaces };
}
