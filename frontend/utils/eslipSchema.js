import { object, string } from 'yup';

// yup accepts "a..b@example" too. The server requires text around each dot, and a dot in the domain.
const DOTTED_ADDRESS_PATTERN = /^[^.@]+(\.[^.@]+)*@.+\..+$/;

// A Chinese keyboard types full-width letters and an ideographic full stop.
const normalizeEmail = (text) => text.normalize('NFKC').replaceAll('。', '.').trim();

// Each message is a translation key.
export const eslipFormSchema = object({
  email: string()
    .transform(normalizeEmail)
    .required('fuelFees.eslip.errors.emailRequired')
    .max(254, 'fuelFees.eslip.errors.emailInvalid')
    .email('fuelFees.eslip.errors.emailInvalid')
    .matches(DOTTED_ADDRESS_PATTERN, { message: 'fuelFees.eslip.errors.emailInvalid', excludeEmptyString: true }),
});
