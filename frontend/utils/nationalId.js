import { formatWithMask } from 'react-native-mask-input';

// Any letter or digit passes the mask, so that a typing error is reported instead of silently dropped.
const ID_MASK = Array(10).fill(/[A-Z0-9]/);

/** Converts typed or pasted text to upper-case ASCII, without spaces or hyphens. */
export function maskNationalId(text) {
  return formatWithMask({ text: text.normalize('NFKC').toUpperCase(), mask: ID_MASK }).masked;
}

export function isCompanyNumber(nationalId) {
  return /^\d{8}$/.test(nationalId);
}
