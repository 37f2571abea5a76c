import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

const returnUrl = createURL('payment');

export const paymentBrowser = {
  returnUrl,
  /**
   * Resolves when the user is back in the app, with no result: Android reports `dismiss` even after a successful
   * payment. An ephemeral session shares no cookies with Safari, so iOS does not ask for consent to "sign in".
   */
  async openPage(paymentUrl) {
    await openAuthSessionAsync(paymentUrl, returnUrl, { preferEphemeralSession: true });
  },
};
