import { queryClient } from '../services/queryClient';
import { useScreenQuery } from './useScreenQuery';

/** Finds the most recently fetched copy of an item in the plain and paged lists under `listKey`. */
export function findListedItem(listKey, isMatch) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey, predicate: ({ state }) => Boolean(state.data) })
    .map(({ state: { data, dataUpdatedAt } }) => ({
      item: (data.pages ?? [data]).flatMap((page) => page.items).find(isMatch),
      dataUpdatedAt,
    }))
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt)
    .find(({ item }) => item);
}

/** `useScreenQuery` for one item of a list. It starts from the list's copy, so that a detail screen does not wait. */
export function useListedItemQuery({ listKey, isMatch, ...options }) {
  return useScreenQuery({
    initialData: () => findListedItem(listKey, isMatch)?.item,
    initialDataUpdatedAt: () => findListedItem(listKey, isMatch)?.dataUpdatedAt,
    // The next visit starts from the list again, which may be newer than this copy.
    gcTime: 0,
    meta: { isMemoryOnly: true },
    ...options,
  });
}
