import type { FareConfig } from '@adey/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as operatorApi from '../api/operator';
import { addDeskRefresh, getDeskQueryKey } from './useDeskUpdates';

export const saveFareRates = addDeskRefresh(operatorApi.saveFareRates);

export function useFareConfig(): UseQueryResult<FareConfig> {
  // Not kept after the page closes, so that the form never opens with outdated rates.
  return useQuery({
    queryKey: getDeskQueryKey('fares'),
    queryFn: operatorApi.fetchFareConfig,
    gcTime: 0,
  });
}
