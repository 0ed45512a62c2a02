import { SECOND_MS, type RefusalBody } from '@adey/core';
import axios, { AxiosError, type AxiosRequestConfig, type Method } from 'axios';

import { getServices } from '../services';
import { getCachedToken, loadToken } from '../storage/sessionToken';
import { createEmitter } from '../utils/emitter';
import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export const axiosInstance = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Emits after each request whether the API answered it. */
export const reachabilityEmitter = createEmitter<boolean>();
/** Emits when the server refuses the current token. */
export const sessionRefusalEmitter = createEmitter<'unauthenticated' | 'suspended'>();

export function createAuthHeaders(token: string | null | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function convertToApiError({ code, message, response }: AxiosError<RefusalBody>): ApiError {
  if (response?.data?.code) {
    const { data, status } = response;
    return new ApiError(data.code, data.message, status, data.fields);
  }
  // A response without a refusal code comes from a proxy, so it says nothing about the request.
  if (response) return new ApiError('service_unavailable', message, 503);
  const hasTimedOut = code === AxiosError.ETIMEDOUT || code === AxiosError.ERR_CANCELED;
  return new ApiError(hasTimedOut ? 'timeout' : 'network_error', message);
}

async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const token = await loadToken();
  try {
    const response = await axiosInstance.request<Body>({
      ...config,
      baseURL: getServices().apiUrl,
      headers: { ...createAuthHeaders(token), ...config.headers },
    });
    // A captive portal answers 200 with a page of its own, which must not count as a receipt.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new AxiosError(`Expected data from ${config.url}, but received an HTML page.`);
    }
    reachabilityEmitter.emit(true);
    return response.data;
  } catch (cause) {
    if (!axios.isAxiosError<RefusalBody>(cause)) throw cause;
    const error = convertToApiError(cause);
    reachabilityEmitter.emit(error.status !== undefined && error.code !== 'service_unavailable');
    const isCurrentToken = Boolean(token) && token === getCachedToken();
    if (isCurrentToken && (error.code === 'unauthenticated' || error.code === 'suspended')) {
      sessionRefusalEmitter.emit(error.code);
    }
    throw error;
  }
}

/** Photos take minutes on a slow network, so an upload times out only once it stops progressing. */
async function sendUpload<Body>(config: AxiosRequestConfig): Promise<Body> {
  const abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimeout = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  };

  restartTimeout();
  return sendRequest<Body>({
    ...config,
    // Without this type, axios labels FormData as URL-encoded on Android, and the upload fails.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal: abortController.signal,
    onUploadProgress: restartTimeout,
  }).finally(() => clearTimeout(timer));
}

function sendBody<Body>(method: Method, url: string, data: unknown): Promise<Body> {
  const config = { method, url, data };
  return data instanceof FormData ? sendUpload(config) : sendRequest(config);
}

/** Each method resolves to the response body and rejects with an `ApiError`. */
export const http = {
  get: <Body>(url: string, params?: object): Promise<Body> => sendRequest({ url, params }),
  post: <Body = void>(url: string, data?: unknown): Promise<Body> => sendBody('post', url, data),
  put: <Body = void>(url: string, data?: unknown): Promise<Body> => sendBody('put', url, data),
  patch: <Body = void>(url: string, data?: unknown): Promise<Body> => sendBody('patch', url, data),
  delete: <Body = void>(url: string): Promise<Body> => sendRequest({ method: 'delete', url }),
};

export function getAuthorizedSource(path: string): {
  uri: string;
  headers: Record<string, string>;
} {
  return { uri: `${getServices().apiUrl}${path}`, headers: createAuthHeaders(getCachedToken()) };
}
