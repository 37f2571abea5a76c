export const WEBSITE_URL = 'https://www.mvdis.gov.tw';
export const HOTLINE_NUMBER = '0800-231-035';
export const ANTI_FRAUD_NUMBER = '165';

const NUMBER_SEPARATOR_PATTERN = /[、/;~]|或|, *(?=\(?0)/;
const EXTENSION_PATTERN = /(?:#|轉|分機|x)\D*(\d+).*/i;

/** Dials the first of several numbers. A comma makes the phone pause before it sends the extension. */
export function buildPhoneUrl(phoneNumber) {
  const [firstNumber] = phoneNumber.split(NUMBER_SEPARATOR_PATTERN);
  const [mainNumber, extension] = firstNumber.split(EXTENSION_PATTERN);
  return `tel:${mainNumber.replace(/[^\d+]/g, '')}${extension ? `,${extension}` : ''}`;
}
