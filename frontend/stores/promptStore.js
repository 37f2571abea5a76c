import { createPersistedStore } from './createPersistedStore';

/** What this phone has already shown. */
export const usePromptStore = createPersistedStore({
  name: 'prompts',
  initialState: { greetingDate: null, greetedUserRefs: [], isNotificationPromptDismissed: false },
});

// In memory only, so that signing in again repeats no greeting although a sign-out leaves nothing stored.
const shownGreetings = new Set();

/** Records a member's birthday greeting on `date`. Returns false if it was already recorded. */
export function claimBirthdayGreeting(userRef, date) {
  const { greetingDate, greetedUserRefs } = usePromptStore.getState();
  const userRefsOnDate = greetingDate === date ? greetedUserRefs : [];
  const greetingKey = `${date} ${userRef}`;
  if (userRefsOnDate.includes(userRef) || shownGreetings.has(greetingKey)) {
    return false;
  }
  shownGreetings.add(greetingKey);
  usePromptStore.setState({ greetingDate: date, greetedUserRefs: [...userRefsOnDate, userRef] });
  return true;
}

export function eraseBirthdayGreetings() {
  usePromptStore.setState({ greetingDate: null, greetedUserRefs: [] });
}

export function dismissNotificationPrompt() {
  usePromptStore.setState({ isNotificationPromptDismissed: true });
}
