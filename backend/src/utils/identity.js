export function normalizeNationalId(nationalId) {
  return nationalId.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

export function normalizeUsername(username) {
  return username.normalize('NFKC').trim().toLowerCase();
}

/** A123456789 becomes A12****789. */
export function maskIdNumber(idNumber) {
  const visibleCount = Math.floor(idNumber.length / 3);
  const suffixIndex = idNumber.length - visibleCount;
  return idNumber.slice(0, visibleCount).padEnd(suffixIndex, '*') + idNumber.slice(suffixIndex);
}

function maskWord(word) {
  const characters = [...word];
  const isVisible = (index) => index === 0 || (index === characters.length - 1 && index > 1);
  return characters.map((character, index) => (isVisible(index) ? character : '○')).join('');
}

/** 陳怡君 becomes 陳○君, and 林明 becomes 林○. */
export function maskName(name) {
  // Fixed-width records pad Chinese names with spaces, which would make each character a word.
  return name.replace(/(?<=\p{Script=Han})\s+(?=\p{Script=Han})/gu, '').replace(/\S+/g, maskWord);
}
