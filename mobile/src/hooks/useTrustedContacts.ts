import type { TrustedContact, TrustedContactRequest } from '@adey/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import {
  deleteTrustedContact,
  fetchTrustedContacts,
  patchNightSharing,
  postTrustedContact,
} from '../api/safety';

const QUERY_KEY = ['trustedContacts'];

/** Persisted, because an SOS without a connection addresses its SMS to these numbers. */
export function useTrustedContacts(): UseQueryResult<TrustedContact[]> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: fetchTrustedContacts, meta: { persist: true } });
}

function refreshContacts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export function saveContact(request: TrustedContactRequest): Promise<void> {
  return postTrustedContact(request).then(refreshContacts);
}

export function setNightSharing(id: string, sharesNightTrips: boolean): Promise<void> {
  return patchNightSharing(id, sharesNightTrips).then(refreshContacts);
}

export function removeContact(id: string): Promise<void> {
  return deleteTrustedContact(id).then(refreshContacts);
}
