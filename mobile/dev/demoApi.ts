import type { Page, Role, VerifyResponse } from '@adey/core';
import { useQuery } from '@tanstack/react-query';
import { http } from '../src/api/http';
import { adoptToken } from '../src/store/sessionStore';

/** The dev server has this route only while its demo is on. */
export function fetchIsDemoEnabled(): Promise<boolean> {
  return http.get('/dev/demo-login').then(
    () => true,
    () => false,
  );
}

export function useIsDemoEnabled(): boolean {
  return useQuery({ queryKey: ['dev', 'demo'], queryFn: fetchIsDemoEnabled }).data ?? false;
}

export async function signInAsDemoUser(role: Role): Promise<void> {
  const { token } = await http.post<VerifyResponse>('/dev/demo-login', { role });
  await adoptToken(token);
}

export async function fetchLatestCode(contact: string): Promise<string | null> {
  const { items } = await http.get<Page<{ code?: string }>>('/dev/inbox', { contact });
  return items.find((message) => message.code)?.code ?? null;
}
