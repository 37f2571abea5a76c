import { SkeletonCards } from '../Skeleton';
import { CachedDataBanner } from './CachedDataBanner';
import { ErrorState } from './ErrorState';
import { RetryBanner } from './RetryBanner';

/**
 * Chooses between a query's states: skeleton, error with retry, and its data, marked when it is only cached.
 * `children` is called only after a successful response, so an empty state inside it never hides a failure.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {string} props.errorTitle
 * @param {boolean} [props.isSection] The query fills only a part of the screen, so its error is a banner.
 * @param {import('react').ReactNode} [props.skeleton]
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryState({ query, errorTitle, isSection = false, skeleton = <SkeletonCards />, children }) {
  if (query.data !== undefined) {
    return (
      <>
        <CachedDataBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.isError) {
    const ErrorView = isSection ? RetryBanner : ErrorState;
    return <ErrorView title={errorTitle} error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
