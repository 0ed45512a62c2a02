import type { SignUpRequest, User } from '@adey/core';
import { create } from 'zustand';

import {
  fetchAccount,
  patchAccount,
  postAccount,
  postCode,
  postSignOut,
  requestAccountDeletion,
  type AccountChanges,
} from '../api/account';
import { ApiError, hasErrorCode, ignoreApiError } from '../api/apiError';
import { queryClient } from '../api/queryClient';
import { deleteToken, getCachedToken, loadToken, saveToken } from '../storage/sessionToken';
import { clearUserStorage, createUserStorage } from '../storage/userStorage';
import { createEmitter } from '../utils/emitter';
import { hasQueuedUploads } from './queueStore';
import { uploadQueue } from './queueUpload';

export { postCodeRequest as requestCode } from '../api/account';

export type SessionStatus = 'restoring' | 'signedOut' | 'signingUp' | 'signedIn' | 'blocked';

interface SessionState {
  status: SessionStatus;
  user: User | null;
  /** The verified contact, while `status` is `signingUp`. */
  contact: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  user: null,
  contact: null,
}));

const sessionCache = createUserStorage<SessionState>('session');
const sessionEndEmitter = createEmitter();

export const onSessionEnd = sessionEndEmitter.subscribe;

export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.user);
}

function saveSession(session: SessionState): void {
  useSessionStore.setState(session);
  void sessionCache.write(session);
}

export function setCurrentUser(user: User): void {
  // A response that arrives after sign-out must not restore the session.
  if (getCachedToken()) saveSession({ status: 'signedIn', user, contact: null });
}

/** Clears the session from memory and leaves storage unchanged. */
export function unloadSession(status: SessionStatus): void {
  useSessionStore.setState({ status, user: null, contact: null });
  sessionEndEmitter.emit();
  queryClient.clear();
}

export async function endSession(): Promise<void> {
  const tokenDeletion = deleteToken();
  unloadSession('signedOut');
  await Promise.all([tokenDeletion, clearUserStorage()]);
}

/** Keeps the token, which works again if the user is reinstated. */
export async function blockSession(): Promise<void> {
  unloadSession('blocked');
  await clearUserStorage();
}

export async function refreshAccount(): Promise<void> {
  const token = await loadToken();
  if (!token) return;
  try {
    const user = await fetchAccount();
    if (token === getCachedToken()) setCurrentUser(user);
  } catch (error) {
    if (!hasErrorCode(error, 'sign_up_required')) throw error;
    if (!useSessionStore.getState().user) useSessionStore.setState({ status: 'signingUp' });
  }
}

/** Uses the stored session without waiting for the server, even if the token is unreadable. */
export async function restoreSession(): Promise<void> {
  const [token, storedSession] = await Promise.all([loadToken(), sessionCache.read()]);
  if (token !== null && storedSession) {
    useSessionStore.setState(storedSession);
    void refreshAccount().catch(ignoreApiError);
    return;
  }
  await refreshAccount().catch(ignoreApiError);
  if (useSessionStore.getState().status === 'restoring') {
    useSessionStore.setState({ status: 'signedOut' });
  }
}

export async function verifyCode(contact: string, code: string): Promise<void> {
  try {
    const { token, user } = await postCode(contact, code);
    await clearUserStorage();
    await saveToken(token);
    if (user) setCurrentUser(user);
    else saveSession({ status: 'signingUp', user: null, contact });
  } catch (error) {
    if (!hasErrorCode(error, 'suspended')) throw error;
    await blockSession();
  }
}

export async function adoptToken(token: string): Promise<void> {
  if (getCachedToken()) await endSession();
  await saveToken(token);
  await refreshAccount();
}

export async function signUp(request: SignUpRequest): Promise<void> {
  try {
    setCurrentUser(await postAccount(request));
  } catch (error) {
    // An earlier attempt succeeded, but its response was lost.
    if (!hasErrorCode(error, 'account_exists')) throw error;
    await refreshAccount();
  }
}

export async function updateAccount(changes: AccountChanges): Promise<void> {
  setCurrentUser(await patchAccount(changes));
}

/** Works without a connection, unless wiping the phone would lose part of a trip. */
export async function signOut(): Promise<void> {
  await uploadQueue();
  if (hasQueuedUploads()) {
    throw new ApiError('network_error', 'Queued taps or points must be sent before sign-out.');
  }
  if (getCachedToken()) await postSignOut().catch(ignoreApiError);
  await endSession();
}

export async function deleteAccount(): Promise<void> {
  await requestAccountDeletion();
  await endSession();
}
