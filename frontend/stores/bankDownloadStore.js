import { create } from 'zustand';
import { getBankId } from '../utils/mockTest';

/** By bank ID, the fraction of its download that has arrived. It is undefined until a request starts. */
const useBankDownloadStore = create(() => ({}));

export const useDownloadFraction = (bankKey) => useBankDownloadStore((state) => state[getBankId(bankKey)]);

export function setDownloadFraction(bankKey, fraction) {
  useBankDownloadStore.setState({ [getBankId(bankKey)]: fraction });
}
