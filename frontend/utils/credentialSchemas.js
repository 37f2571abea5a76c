import { isIdCardNumber } from 'taiwan-id-validator';
import { object, string } from 'yup';
import { calculateAge, parseBirthDate } from './birthDate';
import { getTaipeiDate } from './dates';

const MINIMUM_AGE = 15;

// Each message is a translation key.
function getBirthDateError(birthDate) {
  const today = getTaipeiDate();
  if (!birthDate) {
    return 'signIn.errors.birthDateInvalid';
  }
  if (birthDate >= today) {
    return 'signIn.errors.birthDateFuture';
  }
  return calculateAge(birthDate, today) < MINIMUM_AGE ? 'signIn.errors.tooYoung' : null;
}

export const guestFormSchema = object({
  nationalId: string()
    .required('signIn.errors.nationalIdRequired')
    .test('checksum', 'signIn.errors.nationalIdInvalid', (nationalId) => !nationalId || isIdCardNumber(nationalId)),
  calendar: string().oneOf(['roc', 'western']),
  birthDateText: string()
    .required('signIn.errors.birthDateRequired')
    .test('birthDate', (text, { parent, createError }) => {
      const message = text && getBirthDateError(parseBirthDate(text, parent.calendar));
      return message ? createError({ message }) : true;
    }),
});

export const memberFormSchema = object({
  username: string().trim().required('signIn.errors.usernameRequired').max(100, 'signIn.errors.usernameTooLong'),
  password: string().required('signIn.errors.passwordRequired').max(200, 'signIn.errors.passwordTooLong'),
});
