import { normalizeSearchText } from './searchText';

// Chinese texts put spaces around a number, and people type "10公分".
const PADDED_HAN_PATTERN = / ?([\u4e00-\u9fff]+) ?/g;

const normalizeWords = (text) => normalizeSearchText(text.replaceAll('-', ' '));

/** With a space before each word and number on both sides, "red" does not find "required", nor "60" "160". */
const markWordStarts = (text) => text.replace(/[a-z\d]+/g, ' $&');

const normalizeParts = (parts) => markWordStarts(normalizeWords(parts.join('\n')).replace(PADDED_HAN_PATTERN, '$1'));

/** Normalizes a bank once, instead of on each keystroke. */
export function buildQuestionIndex(questions) {
  return questions.map((question) => {
    const { text, options, textAfterOptions, answerIndex, explanation } = question;
    return {
      question,
      summaryText: normalizeParts([text, options[answerIndex], textAfterOptions]),
      fullText: normalizeParts([text, ...options, textAfterOptions, explanation]),
    };
  });
}

/** The questions that contain every word. Those that match only in a wrong option or the explanation come last. */
export function searchQuestions(questionIndex, searchText) {
  const words = normalizeWords(searchText).split(/\s+/).map(markWordStarts);
  const hasAllWords = (text) => words.every((word) => text.includes(word));
  const matches = questionIndex.filter(({ fullText }) => hasAllWords(fullText));
  return [
    ...matches.filter(({ summaryText }) => hasAllWords(summaryText)),
    ...matches.filter(({ summaryText }) => !hasAllWords(summaryText)),
  ].map(({ question }) => question);
}
