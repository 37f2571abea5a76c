import { normalizeSearchText } from './searchText';

const SEARCH_FIELDS = ['name', 'nameEn', 'address', 'addressEn', 'city', 'cityEn'];

const OFFICE_KIND_PATTERN = /監理(所|站|分站)?|\b(office|station|substation|dmv)\b/g;

/** Returns the offices that contain every word of `searchText`, in either language, whatever kind of office it names. */
export function filterOffices(offices, searchText) {
  const words = normalizeSearchText(searchText).replace(OFFICE_KIND_PATTERN, ' ').split(/\s+/);
  return offices.filter((office) => {
    const officeText = normalizeSearchText(SEARCH_FIELDS.map((field) => office[field]).join(' '));
    return words.every((word) => officeText.includes(word));
  });
}
