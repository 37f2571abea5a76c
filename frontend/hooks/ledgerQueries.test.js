import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { createLedgerQueryFunction, createPaymentQueryFunction } from './ledgerQueries';

const SUMMARY_KEY = [PERSONAL_SCOPE, 'summary'];
const BILLS_KEY = [PERSONAL_SCOPE, 'bills'];

afterEach(() => queryClient.clear());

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

it('does not repeat a failed first load when another query loads', async () => {
  const fetchBills = jest.fn().mockRejectedValue(new Error('HTTP 503'));
  new QueryObserver(queryClient, { queryKey: BILLS_KEY, queryFn: fetchBills }).subscribe(() => {});
  await waitFor(() => expect(queryClient.getQueryState(BILLS_KEY).status).toBe('error'));

  await queryClient.fetchQuery({
    queryKey: SUMMARY_KEY,
    queryFn: createLedgerQueryFunction(async () => ({ amountDue: 900 })),
  });

  expect(fetchBills).toHaveBeenCalledTimes(1);
});
