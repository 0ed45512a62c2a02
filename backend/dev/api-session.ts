import type { ClientEvents, ServerEvents } from '@adey/core';
import { io, type Socket } from 'socket.io-client';

export type ApiSocket = Socket<ServerEvents, ClientEvents>;

/** Calls the public API as one signed-in user. A response other than 2xx throws. */
export class ApiSession {
  constructor(
    private readonly baseUrl: string,
    private readonly token: string,
  ) {}

  async request<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok)
      throw new Error(`${method} ${path} gave ${response.status}: ${await response.text()}`);
    return (await response.json()) as Result;
  }

  get<Result>(path: string): Promise<Result> {
    return this.request('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.request('POST', path, body);
  }

  put<Result>(path: string, body: object): Promise<Result> {
    return this.request('PUT', path, body);
  }

  openSocket(): ApiSocket {
    return io(this.baseUrl, {
      transports: ['websocket'],
      auth: { token: this.token },
      forceNew: true,
    });
  }
}
