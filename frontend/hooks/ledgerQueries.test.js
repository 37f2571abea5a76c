import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { createPaymentQueryFunction } from './ledgerQueries';

const SUMMARY_KEY = [PERSONAL_SCOPE, 'summary'];

it('restarts a summary request that is in flight when a payment succeeds', async () => {
  const fetchSummary = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue({ amountDue: 0 });
  queryClient.setQueryData(SUMMARY_KEY, { amountDue: 900 });
  new QueryObserver(queryClient, { queryKey: SUMMARY_KEY, queryFn: fetchSummary, staleTime: 0 }).subscribe(() => {});

  await queryClient.fetchQuery({
    queryKey: [PERSONAL_SCOPE, 'payment'],
    queryFn: createPaymentQueryFunction(async () => ({ status: 'succeeded' })),
  });

  await waitFor(() => expect(queryClient.getQueryData(SUMMARY_KEY)).toEqual({ amountDue: 0 }));
});
