import {
  cancelAppointment,
  createAppointment,
  getAppointment,
  getTestEligibility,
  listAppointments,
  listSlots,
} from '../services/appointmentService';
import { invalidatePersonalQueries, invalidateQueries, PERSONAL_SCOPE, queryClient } from '../services/queryClient';
import { DEADLINE_CHECK_INTERVAL_MS, hasStarted, isBeforeCancellationDeadline } from '../utils/appointments';
import { useListedItemQuery } from './useListedItemQuery';
import { useNow } from './useNow';
import { usePagedScreenQuery, useScreenQuery } from './useScreenQuery';
import { useWriteMutation } from './useWriteMutation';

const LIST_KEY = [PERSONAL_SCOPE, 'appointments', 'list'];
const UPCOMING_KEY = [...LIST_KEY, 'upcoming'];
const UPCOMING_QUERY = { queryKey: UPCOMING_KEY, queryFn: () => listAppointments({ period: 'upcoming' }) };
// Seat counts are outdated within minutes, so they are polled and never stored on the phone.
const SLOT_QUERY_OPTIONS = { staleTime: 0, refetchInterval: 30_000, meta: { isMemoryOnly: true } };

const getDetailKey = (appointmentId) => [PERSONAL_SCOPE, 'appointments', 'detail', appointmentId];

/** The first open slot of each office. */
export function useEarliestSlots(type) {
  return useScreenQuery({ ...SLOT_QUERY_OPTIONS, queryKey: ['slots', type], queryFn: () => listSlots({ type }) });
}

export function useOfficeSlots(type, officeId) {
  return useScreenQuery({
    ...SLOT_QUERY_OPTIONS,
    queryKey: ['slots', type, { officeId }],
    queryFn: () => listSlots({ type, officeId }),
    enabled: officeId !== undefined,
  });
}

export function useTestEligibility() {
  return useScreenQuery({ queryKey: [PERSONAL_SCOPE, 'testEligibility'], queryFn: getTestEligibility });
}

export function useUpcomingAppointments() {
  return useScreenQuery(UPCOMING_QUERY);
}

/** `activeBooking` is the person's one appointment of `type` that has not started, if any. */
export function useActiveBooking(type) {
  const nowMs = useNow(DEADLINE_CHECK_INTERVAL_MS);
  const query = useUpcomingAppointments();
  const activeBooking = query.data?.items.find(
    (appointment) => appointment.type === type && !hasStarted(appointment, nowMs),
  );
  const canChange = Boolean(activeBooking) && isBeforeCancellationDeadline(activeBooking, nowMs);
  return { query, activeBooking, canChange };
}

/** The active booking that has taken the place of `appointment`, if its time was changed. */
export function useReplacement({ id, type, cancellationReason }) {
  const isReplaced = cancellationReason === 'replaced';
  const { data } = useScreenQuery({ ...UPCOMING_QUERY, enabled: isReplaced, staleTime: 0 });
  return isReplaced ? data?.items.find((booking) => booking.type === type && booking.id !== id) : undefined;
}

export function usePastAppointments() {
  return usePagedScreenQuery({
    queryKey: [...LIST_KEY, 'past'],
    fetchPage: (cursor) => listAppointments({ period: 'past', cursor }),
  });
}

export function useAppointment(appointmentId) {
  return useListedItemQuery({
    queryKey: getDetailKey(appointmentId),
    queryFn: () => getAppointment(appointmentId),
    listKey: LIST_KEY,
    isMatch: ({ id }) => id === appointmentId,
  });
}

/** A person has one upcoming appointment of a type, so `appointment` replaces or removes that one. */
function cacheAppointment(appointment) {
  queryClient.setQueryData(getDetailKey(appointment.id), appointment);
  const upcomingList = queryClient.getQueryData(UPCOMING_KEY);
  if (upcomingList) {
    const items = [...upcomingList.items.filter(({ type }) => type !== appointment.type), appointment]
      .filter(({ status }) => status === 'booked')
      .sort((left, right) => left.slotStart.localeCompare(right.slotStart));
    queryClient.setQueryData(UPCOMING_KEY, { ...upcomingList, items });
  }
}

/** Runs after a failure too: the slot may be full, or the request may have succeeded after its timeout. */
function invalidateBookings() {
  invalidateQueries({ queryKey: ['slots'] });
  invalidatePersonalQueries('appointments');
  invalidatePersonalQueries('summary');
}

async function findCreatedAppointment({ slotId, plate = null, kind = null }) {
  const { items } = await listAppointments({ period: 'upcoming' });
  return items.find((item) => item.slotId === slotId && item.plate === plate && item.kind === kind);
}

async function findCancelledAppointment(appointmentId) {
  const appointment = await getAppointment(appointmentId);
  return appointment.cancellationReason === 'by_user' ? appointment : null;
}

/** `onSaved` runs even if the updated cache unmounts the caller, which a callback of `mutate` would not. */
function useAppointmentMutation({ mutationFn, findResult, onSaved }) {
  return useWriteMutation({
    mutationFn,
    findResult,
    onSuccess: (appointment) => {
      cacheAppointment(appointment);
      onSaved(appointment);
    },
    onSettled: invalidateBookings,
  });
}

export const useCreateAppointment = ({ onCreated }) =>
  useAppointmentMutation({ mutationFn: createAppointment, findResult: findCreatedAppointment, onSaved: onCreated });

export const useCancelAppointment = ({ onCancelled }) =>
  useAppointmentMutation({ mutationFn: cancelAppointment, findResult: findCancelledAppointment, onSaved: onCancelled });
