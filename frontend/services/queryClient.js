import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '../stores/sessionStore';
import { chunkedStorage } from './chunkedStorage';

const STORAGE_KEY = 'luban.queries';
const STALE_TIME_MS = 30_000;
const MAX_CACHE_AGE_MS = 90 * 24 * 60 * 60 * 1000;

/** The first element of the key of every query that holds one person's data. */
export const PERSONAL_SCOPE = 'personal';

// networkMode 'always' fails at once when offline: a read shows its retry button, and a write is never queued.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Unlike the default, this keeps a query whose refetch failed, which is when its data is needed most. */
function shouldPersistQuery({ queryKey, state, meta }) {
  // Queries are removed one at a time at sign-out, and the first removal starts a save that would include the others.
  const hasNoOwner = queryKey[0] === PERSONAL_SCOPE && useSessionStore.getState().cacheOwner === null;
  return state.data !== undefined && !meta?.isMemoryOnly && !hasNoOwner;
}

/**
 * Restores the cache from the phone and saves its changes, except queries with `meta: { isMemoryOnly: true }`.
 *
 * @returns {[unsubscribe: () => void, restored: Promise<void>]}
 */
export function persistQueries() {
  return persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage: chunkedStorage, key: STORAGE_KEY }),
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
}

/** Unlike TanStack's method, this also restarts a query's first load, whose response can predate the write. */
export function invalidateQueries(filters) {
  const matchingQueries = queryClient.getQueryCache().findAll(filters);
  matchingQueries.filter(({ state }) => state.data === undefined).forEach((query) => query.cancel({ revert: true }));
  return queryClient.invalidateQueries(filters);
}

/** Refetches the personal data on screen and marks the rest as stale. */
export function invalidatePersonalQueries(...queryKey) {
  return invalidateQueries({ queryKey: [PERSONAL_SCOPE, ...queryKey] });
}

export async function removePersonalQueries() {
  queryClient.removeQueries({ queryKey: [PERSONAL_SCOPE] });
  // Saving is throttled. Deleting the stored copy now covers an app that is killed before the next save.
  await chunkedStorage.removeItem(STORAGE_KEY);
}
