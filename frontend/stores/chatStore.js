import { createPersistedStore } from './createPersistedStore';

/**
 * @typedef {import('../services/api-types').components['schemas']['AssistantAnswer']} AssistantAnswer
 * @typedef {{ id: number, role: 'user' | 'bot', text: string, at: string } & Partial<AssistantAnswer>} ChatTurn
 */

const MAX_TURN_COUNT = 200;

/** `turns` is oldest first. A question that no answer follows is being sent, or has failed. */
export const useChatStore = createPersistedStore({ name: 'chat', initialState: { turns: [], nextId: 1 } });

/** @returns {ChatTurn} */
function addTurn(fields) {
  const { turns, nextId } = useChatStore.getState();
  const turn = { ...fields, id: nextId, at: new Date().toISOString() };
  useChatStore.setState({ turns: [...turns, turn].slice(-MAX_TURN_COUNT), nextId: nextId + 1 });
  return turn;
}

export function addQuestion(text) {
  return addTurn({ role: 'user', text });
}

/** Drops `answer` if sign-out or clearing the chat has removed its `question`. */
export function addAnswer(answer, question) {
  if (useChatStore.getState().turns.includes(question)) {
    addTurn({ ...answer, role: 'bot' });
  }
}

export function removeTurn(id) {
  useChatStore.setState(({ turns }) => ({ turns: turns.filter((turn) => turn.id !== id) }));
}

export function clearChat() {
  useChatStore.setState({ turns: [] });
}
