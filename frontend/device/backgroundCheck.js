import { getDeviceUpdates } from '../services/deviceService';
import { hasReminderOnDate, isMarkerNew, recordSeenMarker, useAlertStore } from '../stores/alertStore';
import {
  endRememberedDevice,
  getRememberedDevice,
  recordBackgroundCheck,
  useRememberedDeviceStore,
} from '../stores/rememberedDeviceStore';
import { useSettingsStore } from '../stores/settingsStore';
import { getTaipeiDate } from '../utils/dates';
import { buildAlert, buildReminder } from './notificationContent';
import { scheduleReminders } from './scheduleReminders';

const POLL_TOKEN_KEY = 'luban.pollToken';
const REQUIRED_STORES = [useRememberedDeviceStore, useAlertStore, useSettingsStore];
// The response names no record, so the app looks it up after unlocking.
const LATEST_ITEM_PARAMS = { shouldOpenLatest: true };

function buildTicketAlert({ ticketMarker }) {
  if (!isMarkerNew('ticket', ticketMarker)) {
    return null;
  }
  return buildAlert('ticket', { screen: 'Tickets', params: LATEST_ITEM_PARAMS });
}

/** A message needs no alert if the phone has its own reminder of that topic on the same day. */
function buildMessageAlert({ messageMarkers }) {
  const newMessages = messageMarkers.filter(
    ({ topic, marker }) => isMarkerNew('message', marker) && !hasReminderOnDate(topic, getTaipeiDate(marker)),
  );
  if (newMessages.length === 0) {
    return null;
  }
  if (newMessages.every(({ topic, marker }) => topic === 'birthday' && getTaipeiDate(marker) === getTaipeiDate())) {
    return buildReminder({ topic: 'birthday', screen: 'Member', dayCount: 0 });
  }
  return buildAlert('message', { screen: 'Messages', params: LATEST_ITEM_PARAMS });
}

/**
 * The part of the PushGateway that works while the app is closed.
 *
 * @param {Pick<import('./createDevice').Device, 'notifications' | 'backgroundTask' | 'backgroundTokenStorage'>} adapters
 */
export function createBackgroundCheck({ notifications, backgroundTask, backgroundTokenStorage }) {
  async function stopBackgroundChecks() {
    await Promise.all([backgroundTokenStorage.removeItem(POLL_TOKEN_KEY), backgroundTask.unregisterTask()]);
  }

  /** Returns null if the device has ended. */
  async function fetchUpdates() {
    try {
      return await getDeviceUpdates(await backgroundTokenStorage.getItem(POLL_TOKEN_KEY));
    } catch (error) {
      if (error.code === 'unauthorized') {
        return null;
      }
      throw error;
    }
  }

  // This and reportRevocation start all their calls before they wait, so that a sign-out cannot come between them.
  function applyUpdates(updates, isPermitted) {
    const { pushOptIn, reminderOptIn } = updates.preferences ?? useAlertStore.getState().guestPreferences;
    const alerts = isPermitted && pushOptIn ? [buildTicketAlert(updates), buildMessageAlert(updates)] : [];
    recordSeenMarker('ticket', updates.ticketMarker);
    updates.messageMarkers.forEach(({ marker }) => recordSeenMarker('message', marker));
    recordBackgroundCheck();
    return Promise.all([
      scheduleReminders(notifications, isPermitted && reminderOptIn ? updates.upcomingDates : []),
      ...alerts.filter(Boolean).map((alert) => notifications.showNotification(alert)),
    ]);
  }

  async function reportRevocation(isPermitted) {
    endRememberedDevice('revoked');
    await Promise.all([
      scheduleReminders(notifications, []),
      isPermitted && notifications.showNotification(buildAlert('stopped', { screen: 'SignIn' })),
    ]);
    await stopBackgroundChecks();
  }

  return {
    stopBackgroundChecks,

    async startBackgroundChecks(pollToken) {
      await backgroundTokenStorage.setItem(POLL_TOKEN_KEY, pollToken);
      await backgroundTask.registerTask();
    },

    /** Needs no React tree and no session. If the request fails, it rejects and changes nothing. */
    async runBackgroundCheck() {
      await Promise.all(REQUIRED_STORES.map((store) => store.persist.rehydrate()));
      const deviceId = getRememberedDevice()?.id;
      if (!deviceId) {
        return;
      }

      const [updates, permission] = await Promise.all([fetchUpdates(), notifications.getPermission()]);
      // The user may have signed out during the request.
      if (getRememberedDevice()?.id !== deviceId) {
        return;
      }
      const isPermitted = permission === 'granted';
      await (updates ? applyUpdates(updates, isPermitted) : reportRevocation(isPermitted));
    },
  };
}
