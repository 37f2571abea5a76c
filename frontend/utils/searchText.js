// A Zhuyin keyboard on iOS puts these in the field until a character is chosen.
const ZHUYIN_PATTERN = /[ㄅ-ㄩˊˇˋ˙]/g;

/** Applied to both a search text and the text that it searches. People do not tell 台 from 臺. */
export function normalizeSearchText(text) {
  return text
    .replace(ZHUYIN_PATTERN, '')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('台', '臺')
    .replace(/['’.,-]/g, '');
}
