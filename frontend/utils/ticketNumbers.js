import { object, string } from 'yup';

const MAX_CANDIDATE_COUNT = 3;
// Nine letters and digits, with at least one digit, as on the paper.
const PRINTED_NUMBER_PATTERN = /\b(?=[A-Z]*\d)[A-Z\d]{9}\b/g;
// A number that is typed on its own may have any length, since it is opaque text to the server.
const TYPED_NUMBER_PATTERN = /^(?=.*\d)[\w -]{1,20}$/;

export const normalizeTicketNo = (ticketNo) => ticketNo.toUpperCase().replace(/[ -]/g, '');

/** Returns the nine-character numbers in `text`, such as the one in 北市警交字第A01K7M302號. */
export const findPrintedTicketNos = (text) => text.normalize('NFKC').toUpperCase().match(PRINTED_NUMBER_PATTERN) ?? [];

/** Returns the numbers that a typed number or a pasted message can mean, the most likely first. */
export function listTicketNoCandidates(text) {
  const typedText = text.normalize('NFKC').trim();
  const typedNumbers = TYPED_NUMBER_PATTERN.test(typedText) ? [normalizeTicketNo(typedText)] : [];
  return [...new Set([...findPrintedTicketNos(text), ...typedNumbers])].slice(0, MAX_CANDIDATE_COUNT);
}

// Each message is a translation key.
export const ticketCheckSchema = object({
  text: string()
    .trim()
    .required('ticketSearch.check.errors.required')
    .test(
      'has-number',
      'ticketSearch.check.errors.noNumber',
      (text) => !text || listTicketNoCandidates(text).length > 0,
    ),
});
