import { QueryObserver } from '@tanstack/react-query';
import { invalidateQueries, queryClient } from './queryClient';

it("replaces a query's first load, whose response can predate a write", async () => {
  const queryKey = ['devices'];
  const queryFn = jest.fn().mockResolvedValueOnce('before the write').mockResolvedValueOnce('after the write');
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});

  await invalidateQueries({ queryKey });
  unsubscribe();

  expect(queryClient.getQueryData(queryKey)).toBe('after the write');
});
