import { SECOND_MS, type Health } from '@adey/core';

import { getServices } from '../services';
import { axiosInstance } from './http';
import { syncServerClock } from './serverClock';

const PROBE_TIMEOUT_MS = 8 * SECOND_MS;

/** Resolves to whether the API answers, and syncs the server clock when it does. */
export async function probeHealth(): Promise<boolean> {
  const startedAtMs = performance.now();
  const response = await axiosInstance
    .get<Health | undefined>('/health', {
      baseURL: getServices().apiUrl,
      timeout: PROBE_TIMEOUT_MS,
    })
    .catch(() => null);
  // A captive portal answers 200 with a page of its own.
  if (!response?.data?.now) return false;
  syncServerClock(Date.parse(response.data.now), performance.now() - startedAtMs);
  return true;
}
