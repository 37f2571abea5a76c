import { useMutation, useQuery } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { useLocale } from '../locales/useLocale';
import { queryClient } from '../services/queryClient';
import { createQuestionFiles } from '../services/questionFiles';
import { getQuestionBank } from '../services/questionService';
import { setDownloadFraction } from '../stores/bankDownloadStore';
import { setActiveAttempt, useMockAttemptStore } from '../stores/mockAttemptStore';
import { addGradedAttempt } from '../stores/mockHistoryStore';
import { useMockOptionsStore } from '../stores/mockOptionsStore';
import { drawQuestions, getBankId, gradeAttempt } from '../utils/mockTest';
import { useScreenQuery } from './useScreenQuery';

// Questions have their own files, so the persisted query cache must not hold a second copy.
const MEMORY_ONLY_OPTIONS = { meta: { isMemoryOnly: true }, structuralSharing: false };

const useQuestionFiles = () => createQuestionFiles(useDevice().fileStorage);

const getAttemptQueryOptions = (attemptId, queryFn) => ({
  ...MEMORY_ONLY_OPTIONS,
  queryKey: ['attemptQuestions', attemptId],
  queryFn,
  staleTime: Infinity,
  refetchOnReconnect: false,
});

/** The chosen class, language and test length. They also serve as a BankKey. */
export function useMockOptions() {
  const { locale } = useLocale();
  const storedOptions = useMockOptionsStore();
  return { ...storedOptions, locale: storedOptions.locale ?? locale };
}

/**
 * The stored copy becomes `data` first, so a test can start before the server has answered, or without it.
 *
 * @param {import('../utils/mockTest').BankKey} bankKey
 */
export function useQuestionBank(bankKey) {
  const questionFiles = useQuestionFiles();
  const queryKey = ['questionBank', getBankId(bankKey)];

  async function restoreBank() {
    const bank = await questionFiles.readBank(bankKey);
    return bank && queryClient.setQueryData(queryKey, bank, { updatedAt: bank.downloadedAt });
  }

  async function syncBank({ signal }) {
    const storedBank = queryClient.getQueryData(queryKey) ?? (await restoreBank());
    const params = { class: bankKey.class, locale: bankKey.locale, version: storedBank?.version };
    setDownloadFraction(bankKey, 0);
    const newBank = await getQuestionBank(params, {
      signal,
      onProgress: (fraction) => setDownloadFraction(bankKey, fraction),
    });
    if (newBank) {
      await questionFiles.writeBank(bankKey, { ...newBank, downloadedAt: Date.now() });
    }
    return newBank ?? storedBank;
  }

  return useScreenQuery({ ...MEMORY_ONLY_OPTIONS, queryKey, queryFn: syncBank });
}

/** An attempt's questions as they were at its start. `data` is null if their file is unreadable. */
export function useAttemptQuestions(attemptId) {
  const questionFiles = useQuestionFiles();
  return useQuery(getAttemptQueryOptions(attemptId, () => questionFiles.readAttemptQuestions(attemptId)));
}

/** Takes `{ bank, options }`, and calls `onSuccess` with the new attempt's ID. */
export function useStartAttempt({ onSuccess }) {
  const questionFiles = useQuestionFiles();

  async function startAttempt({ bank, options }) {
    const id = String(Date.now());
    const questionSet = drawQuestions(bank, options.questionCount);
    await questionFiles.writeAttemptQuestions(id, questionSet);
    await queryClient.prefetchQuery(getAttemptQueryOptions(id, () => questionSet));
    setActiveAttempt({
      id,
      class: options.class,
      locale: options.locale,
      startedAt: Date.now(),
      questionIds: questionSet.items.map((question) => question.id),
      correctAnswers: questionSet.items.map((question) => question.answerIndex),
      answers: questionSet.items.map(() => null),
    });
    return id;
  }

  return useMutation({ mutationFn: startAttempt, onSuccess });
}

/** The two ways to end the active attempt. Each does nothing once it has ended, since its timer can end it first. */
export function useEndAttempt() {
  const questionFiles = useQuestionFiles();

  function submitAttempt() {
    const { attempt } = useMockAttemptStore.getState();
    if (attempt) {
      const evictedAttempts = addGradedAttempt(gradeAttempt(attempt, Date.now()));
      setActiveAttempt(null);
      evictedAttempts.forEach(({ id }) => questionFiles.deleteAttemptQuestions(id));
    }
  }

  function discardAttempt() {
    const { attempt } = useMockAttemptStore.getState();
    if (attempt) {
      setActiveAttempt(null);
      questionFiles.deleteAttemptQuestions(attempt.id);
    }
  }

  return { submitAttempt, discardAttempt };
}
