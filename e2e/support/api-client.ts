import type { CreateTripRequest, StatusChangeRequest, Trip, TripStatus, User } from '@adey/core';
import { randomUUID } from 'node:crypto';
import { STOPS } from './stops';

export type BookingOptions = Partial<CreateTripRequest>;

export interface Session {
  apiUrl: string;
  token: string;
  user: User;
}

/** Each method resolves with the response body, and rejects unless the status is 2xx. */
export class HttpClient {
  constructor(
    private readonly apiUrl: string,
    private readonly bearerToken?: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body?: object): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  put<Result>(path: string, body?: object): Promise<Result> {
    return this.sendRequest('PUT', path, body);
  }

  patch<Result>(path: string, body?: object): Promise<Result> {
    return this.sendRequest('PATCH', path, body);
  }

  delete<Result>(path: string): Promise<Result> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isMultipart = body instanceof FormData;
    const headers = new Headers();
    if (this.bearerToken) headers.set('Authorization', `Bearer ${this.bearerToken}`);
    if (body && !isMultipart) headers.set('Content-Type', 'application/json');

    const response = await fetch(this.apiUrl + path, {
      method,
      headers,
      body: isMultipart ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return isJson ? JSON.parse(text) : (text as Result);
  }
}

/** A signed-in user who acts through the API alone. */
export class ApiClient extends HttpClient {
  readonly token: string;
  readonly user: User;
  readonly contact: string;

  constructor({ apiUrl, token, user }: Session) {
    super(apiUrl, token);
    this.token = token;
    this.user = user;
    this.contact = user.authSubject!;
  }

  getTrip(tripId: string): Promise<Trip> {
    return this.get(`/trips/${tripId}`);
  }

  setTripStatus(
    tripId: string,
    status: TripStatus,
    details: Omit<StatusChangeRequest, 'status'> = {},
  ): Promise<Trip> {
    return this.post(`/trips/${tripId}/status`, { status, ...details });
  }

  async rateTrip(tripId: string, stars: number, comment?: string): Promise<void> {
    await this.post(`/trips/${tripId}/rating`, { stars, comment });
  }
}

export class PassengerClient extends ApiClient {
  requestTrip(options: BookingOptions = {}): Promise<Trip> {
    return this.post('/trips', {
      id: randomUUID(),
      pickup: STOPS.bole,
      destination: STOPS.piassa,
      ...options,
    });
  }
}
