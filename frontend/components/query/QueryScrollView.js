import { ScrollContent } from '../ScrollContent';
import { QueryState } from './QueryState';
import { useRefreshControl } from './useRefreshControl';

/** A screen body for one query, with pull to refresh. It takes QueryState's props; `header` shows in every state. */
export function QueryScrollView({ query, header, ...stateProps }) {
  return (
    <ScrollContent refreshControl={useRefreshControl(query.refetch)}>
      {header}
      <QueryState query={query} {...stateProps} />
    </ScrollContent>
  );
}
