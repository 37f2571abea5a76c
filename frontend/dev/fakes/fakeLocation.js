const STORAGE_KEY = 'fakeLocation';
const POSITION_IN_TAIPEI = { lat: 25.0505, lng: 121.5498 };
const UNGRANTED_STATES = ['undecided', 'denied', 'blocked'];

const getState = () => localStorage.getItem(STORAGE_KEY) ?? 'undecided';
const grantAccess = async () => localStorage.setItem(STORAGE_KEY, 'granted');

/** Set `localStorage.fakeLocation` to undecided, denied, blocked, disabled, slow or granted to preview that state. */
export const fakeLocation = {
  getPermission: async () => (UNGRANTED_STATES.includes(getState()) ? getState() : 'granted'),
  requestPermission: grantAccess,
  isServiceEnabled: async () => getState() !== 'disabled',
  getPosition: async () => (getState() === 'slow' ? new Promise(() => {}) : POSITION_IN_TAIPEI),
  openAppSettings: grantAccess,
  openServiceSettings: grantAccess,
};
