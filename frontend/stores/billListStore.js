import { create } from 'zustand';
import { getBillKey } from '../utils/bills';

const EMPTY_LIST = {
  selectedKeys: new Set(),
  deferredKeys: new Set(),
  isPreselectionDone: false,
  criteria: { searchText: '' },
};

/**
 * What the user has selected and searched for in each list of bills, by list ID. It is not component state, because an expired
 * session unmounts the screen. It is in memory only: a restart opens new lists.
 */
export const useBillListStore = create(() => ({}));

const createKeySet = (bills) => new Set(bills.map(getBillKey));

const getBillList = (listId) => useBillListStore.getState()[listId] ?? EMPTY_LIST;

/** Re-renders only when the result of `selector` changes. */
export const useBillList = (listId, selector) => useBillListStore((lists) => selector(lists[listId] ?? EMPTY_LIST));

function updateBillList(listId, changes) {
  useBillListStore.setState({ [listId]: { ...getBillList(listId), ...changes } });
}

/** @param {{ searchText?: string, filter?: string | null, vehicle?: { kind, plate } | null }} changes */
export function setCriteria(listId, changes) {
  updateBillList(listId, { criteria: { ...getBillList(listId).criteria, ...changes } });
}

export function setBillsSelected(listId, bills, isSelected) {
  const { selectedKeys } = getBillList(listId);
  const billKeys = createKeySet(bills);
  updateBillList(listId, {
    selectedKeys: isSelected ? selectedKeys.union(billKeys) : selectedKeys.difference(billKeys),
    isPreselectionDone: true,
  });
}

/**
 * The selection follows `preselectedBills` until the user changes it or the list `isLoaded` for the first time.
 * Afterwards it gains nothing, and loses a bill that leaves `bills` or joins `deferredBills`.
 */
export function syncSelection(listId, { bills, preselectedBills, deferredBills, isLoaded }) {
  const list = getBillList(listId);
  const deferredKeys = createKeySet(deferredBills);
  if (list.isPreselectionDone) {
    const newlyDeferredKeys = deferredKeys.difference(list.deferredKeys);
    const selectedKeys = list.selectedKeys.intersection(createKeySet(bills)).difference(newlyDeferredKeys);
    updateBillList(listId, { selectedKeys, deferredKeys });
  } else {
    updateBillList(listId, {
      selectedKeys: createKeySet(preselectedBills),
      deferredKeys,
      isPreselectionDone: isLoaded,
    });
  }
}
