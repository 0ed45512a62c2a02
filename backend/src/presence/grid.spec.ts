import { getDistanceKm, snapToPrivacyGrid } from '@adey/core';
import fc from 'fast-check';
import { getCellCentre, getGridCell, listCellsAround } from './grid';

const cityPoint = fc.record({
  lat: fc.double({ min: 8.95, max: 9.05, noNaN: true }),
  lng: fc.double({ min: 38.7, max: 38.8, noNaN: true }),
});

it('lists the cell of every point within the radius', () => {
  const property = fc.property(cityPoint, cityPoint, (centre, point) => {
    expect(listCellsAround(centre, getDistanceKm(centre, point) + 0.001)).toContain(
      getGridCell(point),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('centres each cell on the privacy grid', () => {
  const property = fc.property(cityPoint, (point) => {
    expect(getCellCentre(getGridCell(point))).toEqual(snapToPrivacyGrid(point));
  });
  fc.assert(property, { seed: 1 });
});
