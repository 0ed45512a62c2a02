import { create } from 'zustand';
import { ApiError } from '../api/apiError';
import { getServerNow } from '../api/serverClock';
import { getLanguage } from '../i18n';
import { createUserStorage } from '../storage/userStorage';
import { requestCode } from './sessionStore';

export interface CodeRequest {
  contact: string;
  sentAtMs: number;
}

interface CodeRequestState {
  /** Undefined until storage has been read. */
  codeRequest?: CodeRequest | null;
}

// Persisted because the system may kill the app while she reads the code in another app.
const codeRequestStorage = createUserStorage<CodeRequest | null>('codeRequest');

export const useCodeRequestStore = create<CodeRequestState>(() => ({}));

async function setCodeRequest(codeRequest: CodeRequest | null): Promise<void> {
  await codeRequestStorage.write(codeRequest);
  useCodeRequestStore.setState({ codeRequest });
}

export async function restoreCodeRequest(): Promise<void> {
  useCodeRequestStore.setState({ codeRequest: await codeRequestStorage.read() });
}

export function clearCodeRequest(): Promise<void> {
  return setCodeRequest(null);
}

export async function sendCode(contact: string): Promise<void> {
  await requestCode(contact, getLanguage());
  await setCodeRequest({ contact, sentAtMs: getServerNow().getTime() });
}

/** Opens the code step. A code that was sent moments ago is still valid, so it counts as sent. */
export async function startCodeRequest(contact: string): Promise<void> {
  try {
    await sendCode(contact);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'code_requested_too_soon')) throw error;
    await setCodeRequest({ contact, sentAtMs: getServerNow().getTime() });
  }
}
