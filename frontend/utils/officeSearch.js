const SEARCH_FIELDS = ['name', 'nameEn', 'address', 'addressEn', 'city', 'cityEn'];

const OFFICE_KIND_PATTERN = /監理(所|站|分站)?|\b(office|station|substation|dmv)\b/g;
// A Zhuyin keyboard on iOS puts these in the field until a character is chosen.
const ZHUYIN_PATTERN = /[ㄅ-ㄩˊˇˋ˙]/g;

/** People do not tell 台 from 臺. */
function normalizeText(text) {
  return text
    .replace(ZHUYIN_PATTERN, '')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('台', '臺')
    .replace(/['’.,-]/g, '');
}

/** Returns the offices that contain every word of `searchText`, in either language, whatever kind of office it names. */
export function filterOffices(offices, searchText) {
  const words = normalizeText(searchText).replace(OFFICE_KIND_PATTERN, ' ').split(/\s+/);
  return offices.filter((office) => {
    const officeText = normalizeText(SEARCH_FIELDS.map((field) => office[field]).join(' '));
    return words.every((word) => officeText.includes(word));
  });
}
