/**
 * Presents several queries as one to `QueryState`. `data` is the array of their data, once all of them have some.
 *
 * @param {import('@tanstack/react-query').UseQueryResult[]} queries
 */
export function combineQueries(queries) {
  const error = queries.find((query) => query.isError)?.error ?? null;
  return {
    data: queries.every((query) => query.data !== undefined) ? queries.map((query) => query.data) : undefined,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error,
    isError: error !== null,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
