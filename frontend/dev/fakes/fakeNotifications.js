import { createFakePermissionMethods } from './fakePermission';

const REMINDERS_KEY = 'fakeReminders';
const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `position: fixed; inset: 12px 12px auto; z-index: 10000; padding: 14px 16px; border: 0;
  border-radius: 20px; background: #3a3a3cf2; color: white; font: 15px/1.4 system-ui; text-align: left;
  white-space: pre-line`;

let tapListener = null;
const banners = new Set();

/**
 * Set `localStorage.fakeNotifications` to undecided, denied, blocked or granted to preview that state.
 * Reminders never fire; `localStorage.fakeReminders` lists them.
 */
export const fakeNotifications = {
  ...createFakePermissionMethods('fakeNotifications'),

  replaceReminders: async (reminders) => localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders)),

  async clearNotifications() {
    localStorage.removeItem(REMINDERS_KEY);
    banners.forEach((banner) => banner.remove());
    banners.clear();
  },

  async showNotification({ title, body, target }) {
    const banner = document.createElement('button');
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${title}\n${body}`;
    banner.addEventListener('click', () => {
      banner.remove();
      tapListener?.(target);
    });
    banners.add(banner);
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },

  subscribeToTaps(listener) {
    tapListener = listener;
    return () => (tapListener = null);
  },
};
