import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_COUNT = 5;

/** The coaches that the user opened from a search, latest first. */
export const useRecentCoachStore = createPersistedStore({ name: 'recentCoaches', initialState: { coaches: [] } });

export function addRecentCoach({ plate, operator, operatorEn }) {
  const otherCoaches = useRecentCoachStore.getState().coaches.filter((coach) => coach.plate !== plate);
  useRecentCoachStore.setState({
    coaches: [{ plate, operator, operatorEn }, ...otherCoaches].slice(0, MAX_RECENT_COUNT),
  });
}

export function clearRecentCoaches() {
  useRecentCoachStore.setState({ coaches: [] });
}
