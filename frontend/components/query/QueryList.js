import { FlatList } from 'react-native';
import { useIsLive } from '../../stores/connectivity';
import { useContentStyle } from '../ScrollContent';
import { SkeletonCards } from '../Skeleton';
import { QueryState } from './QueryState';
import { useRefreshControl } from './useRefreshControl';

const NO_ITEMS = [];

/**
 * A virtualized screen body for one list query, with all five states, pull to refresh and paging.
 * `header` shows above the items or the `empty` element. Other props go to the FlatList.
 */
export function QueryList({
  query,
  items = query.data?.items ?? NO_ITEMS,
  errorTitle,
  skeleton,
  empty,
  header,
  ...listProps
}) {
  const contentStyle = useContentStyle();
  const isLive = useIsLive(query);
  const isEmpty = items.length === 0;
  const hasHeader = isEmpty || !isLive || Boolean(header);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && isLive) {
      query.fetchNextPage();
    }
  }

  const listHeader = (
    <QueryState query={query} errorTitle={errorTitle} skeleton={skeleton}>
      {() => (
        <>
          {header}
          {isEmpty && empty}
        </>
      )}
    </QueryState>
  );

  return (
    <FlatList
      data={items}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(query.refetch)}
      ListHeaderComponent={hasHeader ? listHeader : null}
      ListHeaderComponentStyle={{ gap: contentStyle.gap, flexGrow: isEmpty ? 1 : 0 }}
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonCards count={1} /> : null}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}
