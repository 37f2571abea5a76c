import { getBankId } from '../utils/mockTest';
import { createPersistedStore } from './createPersistedStore';

export const useMockPracticeStore = createPersistedStore({
  name: 'mockPractice',
  initialState: {
    /** @type {Record<string, import('../utils/study').Round[]>} By bank ID, each topic's open round, latest first. */
    rounds: {},
  },
});

/** The unfinished rounds, latest first. A round of an earlier version of `bank` cannot be resumed. */
export function useOpenRounds(bankKey, bank) {
  const rounds = useMockPracticeStore((state) => state.rounds[getBankId(bankKey)]) ?? [];
  return rounds.filter((round) => round.bankVersion === bank.version);
}

/** Replaces the stored round of its topic, or deletes it if `round` is finished. */
export function saveRound(bankKey, round) {
  const { rounds } = useMockPracticeStore.getState();
  const bankId = getBankId(bankKey);
  const otherRounds = (rounds[bankId] ?? []).filter(({ topic }) => topic !== round.topic);
  const isOpen = round.questionIndex < round.questionIds.length;
  useMockPracticeStore.setState({ rounds: { ...rounds, [bankId]: isOpen ? [round, ...otherRounds] : otherRounds } });
}
