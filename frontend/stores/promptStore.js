import { createPersistedStore } from './createPersistedStore';

/** What this phone has already shown. It outlives a sign-out, so that signing in again repeats nothing. */
export const usePromptStore = createPersistedStore({
  name: 'prompts',
  initialState: { greetingDate: null, greetedUserRefs: [], isNotificationPromptDismissed: false },
});

/** Records a member's birthday greeting on `date`. Returns false if it was already recorded. */
export function claimBirthdayGreeting(userRef, date) {
  const { greetingDate, greetedUserRefs } = usePromptStore.getState();
  const userRefsOnDate = greetingDate === date ? greetedUserRefs : [];
  if (userRefsOnDate.includes(userRef)) {
    return false;
  }
  usePromptStore.setState({ greetingDate: date, greetedUserRefs: [...userRefsOnDate, userRef] });
  return true;
}

export function dismissNotificationPrompt() {
  usePromptStore.setState({ isNotificationPromptDismissed: true });
}
