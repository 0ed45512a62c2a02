import type { AuditEntry, AuditFilter } from '@adey/core';
import { fetchAuditEntries } from '../api/operator';
import { getDeskQueryKey } from './useDeskUpdates';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useAuditEntries(filter: AuditFilter): PagedQuery<AuditEntry> {
  return usePagedQuery({
    queryKey: getDeskQueryKey('audit', 'entries', filter),
    fetchPage: (cursor) => fetchAuditEntries(filter, cursor),
    keepPrevious: true,
  });
}
