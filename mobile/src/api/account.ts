import type { PublicConfig, SignUpRequest, User, VerifyResponse } from '@adey/core';

import { http } from './http';

export type AccountChanges = Partial<Pick<User, 'name' | 'phone' | 'language'>>;

export function fetchPublicConfig(): Promise<PublicConfig> {
  return http.get('/config');
}

export function postCodeRequest(contact: string, language?: User['language']): Promise<void> {
  return http.post('/auth/request-code', { contact, language });
}

export function postCode(contact: string, code: string): Promise<VerifyResponse> {
  return http.post('/auth/verify', { contact, code });
}

export function postSignOut(): Promise<void> {
  return http.post('/auth/sign-out');
}

export function fetchAccount(): Promise<User> {
  return http.get('/account');
}

export function postAccount(request: SignUpRequest): Promise<User> {
  return http.post('/account', request);
}

export function patchAccount(changes: AccountChanges): Promise<User> {
  return http.patch('/account', changes);
}

export function requestAccountDeletion(): Promise<void> {
  return http.delete('/account');
}
