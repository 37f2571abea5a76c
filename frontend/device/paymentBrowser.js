import { createURL } from 'expo-linking';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

const returnUrl = createURL('payment');

/** On iOS the sheet closes only when its own page redirects, and not when a bank's app opens the return link. */
function dismissOnReturn({ url }) {
  if (Platform.OS === 'ios' && url.startsWith(returnUrl)) {
    dismissAuthSession();
  }
}

export const paymentBrowser = {
  returnUrl,
  /**
   * Resolves when the user is back in the app, with no result: Android reports `dismiss` even after a successful
   * payment. An ephemeral session shares no cookies with Safari, so iOS does not ask for consent to "sign in".
   */
  async openPage(paymentUrl) {
    const subscription = Linking.addEventListener('url', dismissOnReturn);
    try {
      await openAuthSessionAsync(paymentUrl, returnUrl, { preferEphemeralSession: true });
    } finally {
      subscription.remove();
    }
  },
};
