import { useQuery } from '@tanstack/react-query';
import { useLocaleSync } from '../../hooks/useLocaleSync';
import { usePushMessages } from '../../hooks/usePushMessages';
import { useRememberedDeviceSync } from '../../hooks/useRememberedDevices';
import { useReminderSchedule } from '../../hooks/useReminderSchedule';
import { useSeenMarkers } from '../../hooks/useSeenMarkers';
import { SUMMARY_QUERY } from '../../hooks/useSummary';
import { useAlertStore } from '../../stores/alertStore';
import { useSession } from '../../stores/sessionStore';
import { useCalendarSync } from './useCalendarSync';
import { useNotificationTaps } from './useNotificationTaps';

/** Runs what must work on every screen: notifications, push and the calendar. Mount it once navigation is ready. */
export function AppEffects() {
  const session = useSession();
  useNotificationTaps();
  useRememberedDeviceSync();
  return session && <SessionEffects key={session.token} session={session} />;
}

function SessionEffects({ session: { mode, token } }) {
  // This observer keeps the summary active, so an invalidation on any screen refetches it.
  const summaryQuery = useQuery(SUMMARY_QUERY);
  const guestPreferences = useAlertStore((state) => state.guestPreferences);
  const preferences = mode === 'member' ? summaryQuery.data?.preferences : guestPreferences;
  useSeenMarkers(summaryQuery.data);
  useReminderSchedule(summaryQuery, preferences?.reminderOptIn);
  useCalendarSync();
  return mode === 'member' && token !== null && <MemberEffects token={token} preferences={preferences} />;
}

function MemberEffects({ token, preferences }) {
  usePushMessages({ token, isOptedIn: preferences?.pushOptIn ?? false });
  useLocaleSync(preferences);
  return null;
}
