import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { api } from '../services/api';
import { ApiError } from '../services/ApiError';
import { queryClient } from '../services/queryClient';
import { useMarkAllMessagesRead } from './useMessages';

const QueryProvider = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

it('confirms from the summary that all messages are read when the reply is lost', async () => {
  jest.spyOn(api, 'post').mockRejectedValue(new ApiError({ code: 'ETIMEDOUT' }));
  jest.spyOn(api, 'get').mockResolvedValue({ unreadCount: 0 });
  const { result } = await renderHook(useMarkAllMessagesRead, { wrapper: QueryProvider });

  await expect(result.current.mutateAsync()).resolves.toBe(true);
});
