import { invalidatePersonalQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import {
  createTicketRequest,
  getTicketRequest,
  listTicketRequests,
  withdrawTicketRequest,
} from '../services/ticketRequestService';
import { useListedItemQuery } from './useListedItemQuery';
import { usePagedScreenQuery } from './useScreenQuery';
import { useWriteMutation } from './useWriteMutation';

const LIST_KEY = [PERSONAL_SCOPE, 'ticketRequests', 'list'];

const getDetailKey = (requestId) => [PERSONAL_SCOPE, 'ticketRequests', 'detail', requestId];

// A ticket carries the status of its requests. A failed write can mean that either has changed.
const WRITE_OPTIONS = {
  onSuccess: (request) => queryClient.setQueryData(getDetailKey(request.id), request),
  onSettled() {
    invalidatePersonalQueries('ticketRequests');
    invalidatePersonalQueries('bills');
  },
};

export function useTicketRequests() {
  return usePagedScreenQuery({ queryKey: LIST_KEY, fetchPage: listTicketRequests });
}

export function useTicketRequest(requestId) {
  return useListedItemQuery({
    queryKey: getDetailKey(requestId),
    queryFn: () => getTicketRequest(requestId),
    listKey: LIST_KEY,
    isMatch: (request) => request.id === requestId,
    // A message about a decision opens this query, and can be newer than the list.
    staleTime: 0,
  });
}

export function useCreateTicketRequest() {
  return useWriteMutation({ ...WRITE_OPTIONS, mutationFn: createTicketRequest, findResult: createTicketRequest });
}

export function useWithdrawTicketRequest() {
  return useWriteMutation({ ...WRITE_OPTIONS, mutationFn: withdrawTicketRequest, findResult: withdrawTicketRequest });
}
