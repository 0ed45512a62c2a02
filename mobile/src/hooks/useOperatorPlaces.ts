import type { OperatorPlace, PlaceImportResult, SavePlaceRequest } from '@adey/core';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../api/apiError';
import {
  createPlace,
  fetchOperatorPlace,
  fetchOperatorPlaces,
  importPlaces,
  previewPlaceImport,
  removePlace,
  updatePlace,
} from '../api/operatorPlaces';
import { queryClient } from '../api/queryClient';
import type { PickedFile } from '../device/csvPicker';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const QUERY_KEY = ['operatorPlaces'];

type ImportMutation = UseMutationResult<PlaceImportResult, ApiError, PickedFile>;

/** Also after a refusal, which can mean that another operator has changed the list. */
function refreshPlaces(): void {
  void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export function useOperatorPlaces(text: string): PagedQuery<OperatorPlace> {
  return usePagedQuery({
    queryKey: [...QUERY_KEY, text],
    fetchPage: (cursor) => fetchOperatorPlaces(text, cursor),
    keepPrevious: true,
  });
}

export function useOperatorPlace(id: string | undefined): UseQueryResult<OperatorPlace> {
  return useQuery({
    queryKey: ['operatorPlace', id],
    queryFn: id ? () => fetchOperatorPlace(id) : skipToken,
    // The editor must never open with an outdated revision.
    gcTime: 0,
  });
}

/** Updates `place`, or without it creates one. */
export function useSavePlace(
  place: OperatorPlace | undefined,
): UseMutationResult<OperatorPlace, ApiError, SavePlaceRequest> {
  return useMutation({
    mutationFn: (request) => (place ? updatePlace(place, request) : createPlace(request)),
    onSettled: refreshPlaces,
  });
}

export function useRemovePlace(): UseMutationResult<OperatorPlace, ApiError, OperatorPlace> {
  return useMutation({ mutationFn: removePlace, onSettled: refreshPlaces });
}

export function usePreviewPlaceImport(): ImportMutation {
  return useMutation({ mutationFn: previewPlaceImport });
}

export function useImportPlaces(): ImportMutation {
  return useMutation({ mutationFn: importPlaces, onSettled: refreshPlaces });
}
