import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { ApiError } from '../services/ApiError';
import { queryClient } from '../services/queryClient';
import { endSession, startSession } from '../stores/sessionStore';
import { useWriteMutation } from './useWriteMutation';

const TIMEOUT = { code: 'ECONNABORTED' };

const QueryProvider = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function sendFailingWrite(axiosError, findResult) {
  const mutationFn = () => Promise.reject(new ApiError(axiosError));
  const { result } = await renderHook(() => useWriteMutation({ mutationFn, findResult }), { wrapper: QueryProvider });
  await act(() => result.current.mutate());
  await advanceTime(100);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  startSession({ token: 'first' });
});

afterEach(() => endSession());

it.each([
  ['a timeout', 'outcome_unknown', TIMEOUT],
  ['a dropped connection', 'outcome_unknown', { code: 'ERR_NETWORK' }],
  ["a proxy's 504 page", 'outcome_unknown', { response: { status: 504, headers: {}, data: '<html>' } }],
  ["the server's refusal", 'slot_full', { response: { status: 409, headers: {}, data: { code: 'slot_full' } } }],
])('after %s, fails with the code %s', async (_case, expectedCode, axiosError) => {
  const mutation = await sendFailingWrite(axiosError);

  expect(mutation.current.error.code).toBe(expectedCode);
});

it('reports a plain failure for a write that was sent offline', async () => {
  onlineManager.setOnline(false);

  const mutation = await sendFailingWrite({ code: 'ERR_NETWORK' });

  expect(mutation.current.error.code).toBe('network');
});

it('stays pending during the recheck', async () => {
  const mutation = await sendFailingWrite(TIMEOUT, async () => null);

  expect(mutation.current).toMatchObject({ isPending: true, error: { code: 'outcome_rechecking' } });
});

it('succeeds with the result that a later recheck finds', async () => {
  const findResult = jest.fn().mockRejectedValueOnce(new ApiError(TIMEOUT)).mockResolvedValue({ id: 'saved' });
  const mutation = await sendFailingWrite(TIMEOUT, findResult);

  await advanceTime(3000);

  expect(mutation.current).toMatchObject({ data: { id: 'saved' }, error: null });
});

it('leaves the outcome unknown when no recheck finds a result', async () => {
  const mutation = await sendFailingWrite(TIMEOUT, async () => null);

  await advanceTime(10_000);

  expect(mutation.current).toMatchObject({ isPending: false, error: { code: 'outcome_unknown' } });
});

it("does not recheck in another person's session", async () => {
  const findResult = jest.fn().mockResolvedValue(null);
  await sendFailingWrite(TIMEOUT, findResult);

  startSession({ token: 'second' });
  await advanceTime(10_000);

  expect(findResult).toHaveBeenCalledTimes(1);
});
