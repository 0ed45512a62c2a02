import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import type { ReactElement, ReactNode } from 'react';

import { USER_KEY_PREFIX } from '../storage/userStorage';
import { queryClient, truncatePages } from './queryClient';

interface QueryProviderProps {
  children: ReactNode;
}

const PERSIST_OPTIONS: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `${USER_KEY_PREFIX}queries`,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    // The default drops a query whose latest refetch failed, which is when its data is needed.
    shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    serializeData: truncatePages,
  },
};

export function QueryProvider({ children }: QueryProviderProps): ReactElement {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={PERSIST_OPTIONS}>
      {children}
    </PersistQueryClientProvider>
  );
}
