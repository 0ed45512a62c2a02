import type { LatLng, OperatorPlace, PlaceKind } from '@adey/core';

export interface PlaceFormValues {
  name: string;
  nameAm: string;
  altNames: string;
  kind: PlaceKind;
  position: LatLng | null;
}

export function toPlaceFormValues(place: OperatorPlace | undefined): PlaceFormValues {
  if (!place) return { name: '', nameAm: '', altNames: '', kind: 'other', position: null };
  const { name, nameAm, altNames, kind, lat, lng } = place;
  return { name, nameAm, altNames: altNames.join(', '), kind, position: { lat, lng } };
}
