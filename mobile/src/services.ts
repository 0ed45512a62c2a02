import type { SocketFactory } from './api/socketTypes';
import type { LocationSource } from './location/locationSource';

/** The addresses and adapters that an entry passes to `createApp`. */
export interface AppServices {
  /** An absolute URL without a trailing slash. */
  apiUrl: string;
  /** A URL template with `{z}`, `{x}` and `{y}`. */
  tileUrl: string;
  tileAttribution: string;
  createSocket: SocketFactory;
  locationSource: LocationSource;
}

let currentServices: AppServices | null = null;

export function setServices(services: AppServices): void {
  currentServices = services;
}

export function getServices(): AppServices {
  if (!currentServices) throw new Error('getServices() was called before startServices().');
  return currentServices;
}
