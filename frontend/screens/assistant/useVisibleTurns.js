import { useState } from 'react';
import { useChatStore } from '../../stores/chatStore';
import { useSessionStore } from '../../stores/sessionStore';

/** An expired session hides the stored chat. The assistant is public, so what is asked from then on still shows. */
export function useVisibleTurns() {
  const { turns, nextId } = useChatStore();
  const isExpired = useSessionStore((state) => Boolean(state.cacheOwner) && !state.session);
  const [lastChange, setLastChange] = useState({ isExpired, nextId });
  if (lastChange.isExpired !== isExpired) {
    setLastChange({ isExpired, nextId });
  }

  if (!isExpired) {
    return { turns, hasHiddenTurns: false };
  }
  // Starting at a question also hides an answer that was on its way when the session expired.
  const startIndex = turns.findIndex((turn) => turn.role === 'user' && turn.id >= lastChange.nextId);
  const visibleTurns = startIndex === -1 ? [] : turns.slice(startIndex);
  return { turns: visibleTurns, hasHiddenTurns: visibleTurns.length < turns.length };
}
