import type { CatalogPlace } from '../../src/places/catalog-place';
import { BUNDLED_PLACES } from '../../src/places/data';
import { doBoxesOverlap, projectPoint, type Box } from './projection';

/** Upper estimates in pixels, since measuring would mean rendering every label. */
const AREA_LABEL_SIZE = { characterWidth: 7, above: 16, below: 16 };
const LANDMARK_LABEL_SIZE = { characterWidth: 5.2, above: 7, below: 19 };
const LABEL_MARGIN = 5;

export interface Label {
  place: CatalogPlace;
  /** The space that the label keeps free, in world pixels. */
  box: Box;
}

export function isAreaLabel({ kind }: CatalogPlace): boolean {
  return kind === 'neighbourhood' || kind === 'town';
}

function getMinZoom(place: CatalogPlace): number {
  if (place.prominence === 'famous') return isAreaLabel(place) ? 9 : 13;
  return isAreaLabel(place) ? 14 : 15;
}

const PLACES_BY_PRIORITY = BUNDLED_PLACES.toSorted(
  (first, second) =>
    getMinZoom(first) - getMinZoom(second) || first.name.length - second.name.length,
);
const labelsByZoom = new Map<number, Label[]>();

function layOutLabels(zoom: number): Label[] {
  const labels: Label[] = [];
  for (const place of PLACES_BY_PRIORITY.filter((candidate) => getMinZoom(candidate) <= zoom)) {
    const { x, y } = projectPoint(place, zoom);
    const size = isAreaLabel(place) ? AREA_LABEL_SIZE : LANDMARK_LABEL_SIZE;
    const halfWidth = (place.name.length * size.characterWidth) / 2 + LABEL_MARGIN;
    const box = {
      left: x - halfWidth,
      right: x + halfWidth,
      top: y - size.above,
      bottom: y + size.below,
    };
    if (!labels.some((label) => doBoxesOverlap(label.box, box))) labels.push({ place, box });
  }
  return labels;
}

/** The layout covers the whole city, so a label that crosses a tile's edge is drawn on both sides. */
export function findLabels(tileBox: Box, zoom: number): Label[] {
  const labels = labelsByZoom.get(zoom) ?? layOutLabels(zoom);
  labelsByZoom.set(zoom, labels);
  return labels.filter(({ box }) => doBoxesOverlap(box, tileBox));
}
