import * as LocalAuthentication from 'expo-local-authentication';
import { i18n } from '../locales/i18n';

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

const OUTCOMES_BY_ERROR = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  timeout: 'cancelled',
  lockout: 'locked_out',
};

export const screenLock = {
  /** @returns {Promise<'none' | 'passcode' | 'fingerprint' | 'face'>} */
  async getMethod() {
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
    if (securityLevel === SecurityLevel.NONE) {
      return 'none';
    }
    if (securityLevel === SecurityLevel.SECRET) {
      return 'passcode';
    }
    const supportedTypes = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return supportedTypes.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  /**
   * Shows the system's prompt, which falls back to the passcode.
   *
   * @returns {Promise<'unlocked' | 'cancelled' | 'locked_out' | 'failed'>}
   */
  async authenticateOwner() {
    const { success, error } = await LocalAuthentication.authenticateAsync({
      promptMessage: i18n.t('signIn.unlock.prompt'),
      cancelLabel: i18n.t('common.cancel'),
      requireConfirmation: false,
    });
    return success ? 'unlocked' : (OUTCOMES_BY_ERROR[error] ?? 'failed');
  },
};
