import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useLocale } from '../locales/useLocale';
import { askAssistant } from '../services/assistantService';
import { queryClient } from '../services/queryClient';
import { addAnswer, addQuestion, removeTurn } from '../stores/chatStore';
import { maskLongNumbers } from '../utils/chatText';

const mutationKey = ['assistant'];

/** Sends one question at a time. Its answer is stored even if the screen has closed. */
export function useAssistant() {
  const { locale } = useLocale();
  const isSending = useIsMutating({ mutationKey }) > 0;
  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: (question) => askAssistant({ text: question.text, locale }),
    onSuccess: addAnswer,
  });

  /** @param {{ text: string, id?: number }} question With an `id`, a failed turn that this attempt replaces. */
  function sendQuestion({ text, id }) {
    // `isSending` changes only at the next render, which a double tap can precede.
    if (queryClient.isMutating({ mutationKey }) === 0) {
      removeTurn(id);
      mutate(addQuestion(maskLongNumbers(text)));
    }
  }

  return { sendQuestion, isSending, error };
}
