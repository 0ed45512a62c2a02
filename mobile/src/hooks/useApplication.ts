import type { DriverProfile } from '@adey/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchApplication, putApplication, type ApplicationRequest } from '../api/application';
import { queryClient } from '../api/queryClient';
import { useServerEvent } from './useServerEvent';

const APPLICATION_QUERY_KEY = ['driver', 'application'];

function storeApplication(application: DriverProfile): void {
  // A response in flight may be older than `application`.
  void queryClient.cancelQueries({ queryKey: APPLICATION_QUERY_KEY });
  queryClient.setQueryData(APPLICATION_QUERY_KEY, application);
}

/** The driver's own application, updated when an operator reviews it. */
export function useApplication(): UseQueryResult<DriverProfile | null> {
  useServerEvent('application', storeApplication);
  return useQuery({
    queryKey: APPLICATION_QUERY_KEY,
    queryFn: fetchApplication,
    meta: { persist: true },
  });
}

export async function submitApplication(request: ApplicationRequest): Promise<void> {
  storeApplication(await putApplication(request));
}
