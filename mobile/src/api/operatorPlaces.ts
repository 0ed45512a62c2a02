import {
  MAX_IMPORT_BYTES,
  type OperatorPlace,
  type Page,
  type PlaceImportResult,
  type SavePlaceRequest,
} from '@adey/core';
import type { PickedFile } from '../device/csvPicker';
import { ApiError } from './apiError';
import { http } from './http';
import { createFormData } from './multipart';

const PLACES_PATH = '/operator/places';

export function fetchOperatorPlaces(text: string, cursor?: string): Promise<Page<OperatorPlace>> {
  return http.get(PLACES_PATH, { q: text, cursor });
}

export function fetchOperatorPlace(id: string): Promise<OperatorPlace> {
  return http.get(`${PLACES_PATH}/${encodeURIComponent(id)}`);
}

export function createPlace(request: SavePlaceRequest): Promise<OperatorPlace> {
  return http.post(PLACES_PATH, request);
}

export function updatePlace(
  place: OperatorPlace,
  request: SavePlaceRequest,
): Promise<OperatorPlace> {
  return http.put(`${PLACES_PATH}/${place.id}`, { ...request, revision: place.revision });
}

export function removePlace(place: OperatorPlace): Promise<OperatorPlace> {
  return http.delete(`${PLACES_PATH}/${place.id}`);
}

async function uploadPlaceFile(path: string, file: PickedFile): Promise<PlaceImportResult> {
  // The server checks this too, but only after the upload has used the data.
  if (file.size !== undefined && file.size > MAX_IMPORT_BYTES) {
    throw new ApiError('payload_too_large', `file has more than ${MAX_IMPORT_BYTES} bytes`);
  }
  return http.post(path, await createFormData({ file }));
}

export function previewPlaceImport(file: PickedFile): Promise<PlaceImportResult> {
  return uploadPlaceFile(`${PLACES_PATH}/import/preview`, file);
}

export function importPlaces(file: PickedFile): Promise<PlaceImportResult> {
  return uploadPlaceFile(`${PLACES_PATH}/import`, file);
}
