import { SECOND_MS, type RefusalBody } from '@adey/core';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  body?: object;
  token?: string;
}

export type ApiResponse<Body> = { status: number } & (
  { ok: true; body: Body } | { ok: false; body: RefusalBody }
);

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Resolves with a refusal too. Rejects only when no response arrives. */
export async function sendRequest<Body>(
  serverUrl: string,
  { method, path, body, token }: ApiRequest,
): Promise<ApiResponse<Body>> {
  const response = await fetch(serverUrl + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return {
    ok: response.ok,
    status: response.status,
    body: await response.json(),
  } as ApiResponse<Body>;
}
