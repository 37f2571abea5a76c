import { useAddressDraftStore } from './addressDraftStore';
import { useAlertStore } from './alertStore';
import { useBillListStore } from './billListStore';
import { useChatStore } from './chatStore';
import { useEslipDraftStore } from './eslipDraftStore';
import { useMockAttemptStore } from './mockAttemptStore';
import { useMockHistoryStore } from './mockHistoryStore';
import { useMockOptionsStore } from './mockOptionsStore';
import { useMockPracticeStore } from './mockPracticeStore';
import { usePendingPaymentStore } from './pendingPaymentStore';
import { usePromptStore } from './promptStore';
import { useRecentCoachStore } from './recentCoachStore';
import { useRegionStore } from './regionStore';
import { useRememberedDeviceStore } from './rememberedDeviceStore';
import { useRequestDraftStore } from './requestDraftStore';
import { useScreenStateStore } from './screenStateStore';
import { useSettingsStore } from './settingsStore';
import { useStorePaymentStore } from './storePaymentStore';

/** Belong to the signed-in person, and are reset with the rest of their data. */
export const personalStores = [
  useAddressDraftStore,
  useAlertStore,
  useBillListStore,
  useChatStore,
  useEslipDraftStore,
  usePendingPaymentStore,
  useRememberedDeviceStore,
  useRequestDraftStore,
  useScreenStateStore,
  useStorePaymentStore,
];

/** Belong to the phone, and are reset only by "Clear local data". */
export const deviceStores = [
  useMockAttemptStore,
  useMockHistoryStore,
  useMockOptionsStore,
  useMockPracticeStore,
  useRecentCoachStore,
  usePromptStore,
  useRegionStore,
];

/** The language survives "Clear local data", so that the user can still read the app. */
export const persistedStores = [...personalStores, ...deviceStores, useSettingsStore].filter((store) => store.persist);

export function hydrateStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}

export function resetStores(stores) {
  return Promise.all(stores.map((store) => store.setState(store.getInitialState(), true)));
}
