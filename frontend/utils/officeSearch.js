const SEARCH_FIELDS = ['name', 'nameEn', 'address', 'addressEn', 'city', 'cityEn'];

/** People do not tell 台 from 臺, or a 監理所 from a 監理站. */
function normalizeText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('台', '臺')
    .replace(/監理(所|站|分站)?/g, ' 監理 ')
    .replace(/['’.,-]/g, '');
}

/** Returns the offices that contain every word of `searchText`, in either language. */
export function filterOffices(offices, searchText) {
  const words = normalizeText(searchText).split(/\s+/);
  return offices.filter((office) => {
    const officeText = normalizeText(SEARCH_FIELDS.map((field) => office[field]).join(' '));
    return words.every((word) => officeText.includes(word));
  });
}
