/** Leaves out the falsy ones. Chinese has no space between sentences. */
export function joinSentences(sentences, locale) {
  return sentences.filter(Boolean).join(locale === 'en' ? ' ' : '');
}
