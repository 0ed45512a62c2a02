import request from 'supertest';
import type { UserRow } from '../../src/database/schema/users';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type HttpClient = ReturnType<typeof createHttpClient>;

export interface TestUser extends HttpClient {
  id: string;
  token: string;
  contact: string;
  /** The row as it was inserted. */
  user: UserRow;
}

export function createHttpClient(getBaseUrl: () => string, token?: string) {
  const createMethod = (method: HttpMethod) => (path: string, body?: object) => {
    const test = request(getBaseUrl())[method](path);
    if (token) test.auth(token, { type: 'bearer' });
    return body === undefined ? test : test.send(body);
  };
  return {
    token,
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
