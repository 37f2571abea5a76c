import { createFakePermissionMethods } from './fakePermission';

const STORAGE_KEY = 'fakeLocation';
const POSITION_IN_TAIPEI = { lat: 25.0505, lng: 121.5498 };

const getState = () => localStorage.getItem(STORAGE_KEY);

/** Set `localStorage.fakeLocation` to undecided, denied, blocked, disabled, slow or granted to preview that state. */
export const fakeLocation = {
  ...createFakePermissionMethods(STORAGE_KEY),
  isServiceEnabled: async () => getState() !== 'disabled',
  getPosition: async () => (getState() === 'slow' ? new Promise(() => {}) : POSITION_IN_TAIPEI),
  openServiceSettings: async () => localStorage.setItem(STORAGE_KEY, 'granted'),
};
