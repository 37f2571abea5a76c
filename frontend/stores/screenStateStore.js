import { create } from 'zustand';

/** What the user has entered on each open screen, by route key and name. It is in memory only, like the routes. */
export const useScreenStateStore = create(() => ({}));
