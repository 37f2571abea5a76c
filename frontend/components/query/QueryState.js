import { SkeletonCards } from '../Skeleton';
import { CachedDataBanner } from './CachedDataBanner';
import { ErrorState } from './ErrorState';

/**
 * Chooses between a query's states: skeleton, error with retry, and its data, marked when it is only cached.
 * `children` is called only after a successful response, so an empty state inside it never hides a failure.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {string} props.errorTitle
 * @param {import('react').ReactNode} [props.skeleton]
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryState({ query, errorTitle, skeleton = <SkeletonCards />, children }) {
  if (query.data !== undefined) {
    return (
      <>
        <CachedDataBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.isError) {
    return <ErrorState title={errorTitle} error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
