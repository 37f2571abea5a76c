import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useLocaleSync } from '../../hooks/useLocaleSync';
import { usePushMessages } from '../../hooks/usePushMessages';
import { useReminderSchedule } from '../../hooks/useReminderSchedule';
import { SUMMARY_QUERY } from '../../hooks/useSummary';
import { navigationRef, openScreen } from '../../navigation/navigationRef';
import { useSession } from '../../stores/sessionStore';

function openNotificationTarget({ screen, params }) {
  // The target's guard opens Sign in again, above the target.
  if (navigationRef.getCurrentRoute()?.name === 'SignIn') {
    navigationRef.goBack();
  }
  openScreen(screen, params);
}

/** Runs what must work on every screen: notification taps, push and reminders. Mount it once navigation is ready. */
export function MemberEffects() {
  const { notifications } = useDevice();
  const session = useSession();
  useEffect(() => notifications.subscribeToTaps(openNotificationTarget), [notifications]);
  return session?.mode === 'member' && <SessionEffects key={session.token} token={session.token} />;
}

function SessionEffects({ token }) {
  // This observer keeps the summary active, so an invalidation on any screen refetches it.
  const { data: summary } = useQuery(SUMMARY_QUERY);
  usePushMessages({ token, isOptedIn: summary?.preferences?.pushOptIn ?? false });
  useReminderSchedule(summary);
  useLocaleSync(summary?.preferences);
  return null;
}
