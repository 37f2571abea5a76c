export const WEBSITE_URL = 'https://www.mvdis.gov.tw';
export const HOTLINE_NUMBER = '0800-231-035';
export const ANTI_FRAUD_NUMBER = '165';

export const buildPhoneUrl = (phoneNumber) => `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
