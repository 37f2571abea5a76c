import { DEFAULT_QUESTION_COUNT } from '../utils/mockTest';
import { createPersistedStore } from './createPersistedStore';

/** The options of the next test. `locale` is null until the user chooses one; the app's language applies until then. */
export const useMockOptionsStore = createPersistedStore({
  name: 'mockOptions',
  initialState: { class: 'car', locale: null, questionCount: DEFAULT_QUESTION_COUNT },
});

export function updateMockOptions(options) {
  useMockOptionsStore.setState(options);
}
