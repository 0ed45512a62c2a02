import { tokenStorage } from './tokenStorage';

/** Undefined until the token storage has been read successfully. */
let cachedToken: string | null | undefined;

export function getCachedToken(): string | null {
  return cachedToken ?? null;
}

/**
 * Resolves to null when there is no session, and to undefined when the storage cannot be read, as
 * on a locked phone. The next call then reads it again.
 */
export async function loadToken(): Promise<string | null | undefined> {
  if (cachedToken !== undefined) return cachedToken;
  const storedToken = await tokenStorage.read().catch(() => undefined);
  // A sign-in or sign-out during the read takes precedence.
  if (cachedToken === undefined) cachedToken = storedToken;
  return cachedToken;
}

export function unloadToken(): void {
  cachedToken = undefined;
}

export async function saveToken(token: string): Promise<void> {
  cachedToken = token;
  await tokenStorage.write(token);
}

export async function deleteToken(): Promise<void> {
  cachedToken = null;
  await tokenStorage.remove();
}
