import { openScreen } from '../../navigation/navigationRef';

/**
 * Without a `topic`, it practises the bank's mistakes.
 *
 * @param {import('../../utils/mockTest').BankKey} bankKey
 */
export function openPractice(bankKey, topic) {
  openScreen('MockPractice', { class: bankKey.class, locale: bankKey.locale, topic });
}
