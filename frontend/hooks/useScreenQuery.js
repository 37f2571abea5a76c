import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { PERSONAL_SCOPE } from '../services/queryClient';
import { useSession } from '../stores/sessionStore';

const SIGNED_OUT_KEY = ['signedOut'];

/**
 * A query fetches and polls only while its screen is focused, and refetches stale data when the screen is focused again.
 * Without a session a personal query is detached from its cache entry, so it has no data to show.
 */
function useScreenOptions({ enabled = true, ...options }) {
  const isFocused = useIsFocused();
  const session = useSession();
  if (options.queryKey[0] === PERSONAL_SCOPE && !session) {
    return { ...options, queryKey: SIGNED_OUT_KEY, enabled: false, initialData: undefined, placeholderData: undefined };
  }
  return { ...options, enabled: enabled && isFocused };
}

/** `useQuery` for data that a screen shows. */
export function useScreenQuery(options) {
  return useQuery(useScreenOptions(options));
}

const mergePages = ({ pages }) => ({ items: pages.flatMap((page) => page.items) });

/** `useScreenQuery` for a list with `nextCursor`. `data.items` holds the items of all loaded pages. */
export function usePagedScreenQuery({ fetchPage, ...options }) {
  return useInfiniteQuery(
    useScreenOptions({
      ...options,
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: mergePages,
    }),
  );
}
