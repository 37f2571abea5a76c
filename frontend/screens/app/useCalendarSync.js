import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { hasCalendarAccess, listLinkedEvents } from '../../device/linkedEvents';
import { useUpdateCalendar } from '../../hooks/useCalendar';
import { useLocale } from '../../locales/useLocale';
import { getAppointment, listAppointments } from '../../services/appointmentService';
import { getMessage } from '../../services/messageService';
import { PERSONAL_SCOPE } from '../../services/queryClient';
import { buildAppointmentEvent } from '../appointments/describeAppointment';
import { buildMessageEvent } from '../messages/describeMessage';

const SOURCE_QUERIES = {
  queryKey: [PERSONAL_SCOPE],
  predicate: ({ queryKey }) => ['summary', 'appointments', 'messages'].includes(queryKey[1]),
};

/** The event of a booking whose time was changed is that of its replacement. */
async function fetchAppointmentEvent(appointmentId, localizer) {
  const appointment = await getAppointment(appointmentId);
  if (appointment.cancellationReason === 'replaced') {
    const { items } = await listAppointments({ period: 'upcoming' });
    const replacement = items.find(({ type }) => type === appointment.type);
    return replacement ? buildAppointmentEvent(replacement, localizer) : null;
  }
  return appointment.status === 'cancelled' ? null : buildAppointmentEvent(appointment, localizer);
}

async function fetchEvent(link, localizer) {
  const [recordType, recordId] = link.split('/').slice(-2).map(decodeURIComponent);
  return recordType === 'appointments'
    ? fetchAppointmentEvent(recordId, localizer)
    : buildMessageEvent(await getMessage(recordId), localizer);
}

/** Leaves out a record that cannot be read, such as another person's, so that its event stays as it is. */
async function fetchEventsByLink(calendar, localizer) {
  const linkedEvents = (await hasCalendarAccess(calendar)) ? await listLinkedEvents(calendar) : [];
  const results = await Promise.allSettled(
    linkedEvents.map(async ({ link }) => [link, await fetchEvent(link, localizer)]),
  );
  return new Map(results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value));
}

/** Brings the events that the user has added up to date whenever data has arrived. It never prompts. */
export function useCalendarSync() {
  const { calendar, crashReporter } = useDevice();
  const localizer = useLocale();
  const { mutateAsync: updateCalendar } = useUpdateCalendar();
  const isFetching = useIsFetching(SOURCE_QUERIES) > 0;
  const fetchEvents = useEffectEvent(() => fetchEventsByLink(calendar, localizer));

  useEffect(() => {
    if (isFetching) {
      return undefined;
    }
    let isLatestRun = true;
    fetchEvents()
      .then((eventsByLink) => isLatestRun && eventsByLink.size > 0 && updateCalendar(eventsByLink))
      .catch(crashReporter.reportError);
    return () => {
      isLatestRun = false;
    };
  }, [isFetching, crashReporter, updateCalendar]);
}
