import { createPersistedStore } from './createPersistedStore';
import { useSession, useSessionStore } from './sessionStore';

/**
 * @typedef {import('../services/api-types').components['schemas']['AssistantAnswer']} AssistantAnswer
 * @typedef {{ id: number, role: 'user' | 'bot', text: string, at: string, isPrivate: boolean } & Partial<AssistantAnswer>} ChatTurn
 *   `isPrivate`: the question was asked with a session, so the turn can contain personal records.
 */

const MAX_TURN_COUNT = 200;

/** `turns` is oldest first. A question that no answer follows is being sent, or has failed. */
export const useChatStore = createPersistedStore({ name: 'chat', initialState: { turns: [], nextId: 1 } });

/** The private turns stay stored after their session expires, and are hidden until the same person signs in again. */
export function useVisibleTurns() {
  const storedTurns = useChatStore((state) => state.turns);
  const session = useSession();
  const turns = session ? storedTurns : storedTurns.filter((turn) => !turn.isPrivate);
  return { turns, hasHiddenTurns: turns.length < storedTurns.length };
}

/** @returns {ChatTurn} */
function addTurn(fields) {
  const { turns, nextId } = useChatStore.getState();
  const turn = { ...fields, id: nextId, at: new Date().toISOString() };
  useChatStore.setState({ turns: [...turns, turn].slice(-MAX_TURN_COUNT), nextId: nextId + 1 });
  return turn;
}

export function addQuestion(text) {
  return addTurn({ role: 'user', text, isPrivate: Boolean(useSessionStore.getState().session) });
}

/** Drops `answer` if sign-out or clearing the chat has removed its `question`. */
export function addAnswer(answer, question) {
  if (useChatStore.getState().turns.includes(question)) {
    addTurn({ ...answer, role: 'bot', isPrivate: question.isPrivate });
  }
}

export function removeTurn(id) {
  useChatStore.setState(({ turns }) => ({ turns: turns.filter((turn) => turn.id !== id) }));
}

export function clearChat() {
  useChatStore.setState({ turns: [] });
}
