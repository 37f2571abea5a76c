import { Linking } from 'react-native';
import { i18n } from '../locales/i18n';
import { showToast } from '../stores/toastStore';

/** Opens a web, phone or maps URL in another app, or says that no app on this device can. */
export async function openExternalUrl(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(i18n.t('common.cannotOpenLink'));
  }
}
