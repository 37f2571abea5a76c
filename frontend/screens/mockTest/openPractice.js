import { openScreen } from '../../navigation/navigationRef';

/** @param {import('../../utils/mockTest').BankKey} bankKey */
export function openPractice(bankKey) {
  openScreen('MockPractice', { class: bankKey.class, locale: bankKey.locale });
}
