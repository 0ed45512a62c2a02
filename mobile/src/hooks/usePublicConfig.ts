import type { PublicConfig } from '@adey/core';
import { useQuery } from '@tanstack/react-query';

import { fetchPublicConfig } from '../api/account';

export function usePublicConfig(): PublicConfig | undefined {
  const query = useQuery({
    queryKey: ['config'],
    queryFn: fetchPublicConfig,
    meta: { persist: true },
  });
  return query.data;
}
