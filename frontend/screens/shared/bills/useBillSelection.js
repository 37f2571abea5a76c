import { useState } from 'react';
import { createStore } from 'zustand';
import { getBillKey } from '../../../utils/bills';

function createSelectionStore(isSelectedByDefault) {
  return createStore((set, get) => ({
    choicesByKey: {},
    isSelected: (bill) => get().choicesByKey[getBillKey(bill)] ?? isSelectedByDefault,
    setSelected: (bills, isSelected) => {
      const newChoices = Object.fromEntries(bills.map((bill) => [getBillKey(bill), isSelected]));
      set({ choicesByKey: { ...get().choicesByKey, ...newChoices } });
    },
  }));
}

/** A store, not React state, so that a change re-renders only its subscribers: the changed row and the footer. */
export function useBillSelection({ isSelectedByDefault = false } = {}) {
  const [selectionStore] = useState(() => createSelectionStore(isSelectedByDefault));
  return selectionStore;
}
