import { isIdCardNumber } from 'taiwan-id-validator';
import { number, object, string } from 'yup';
import { listInstalmentCounts } from './ticketRequests';

export const MAX_STATEMENT_LENGTH = 2000;

// Each message is a translation key.
const statement = string()
  .trim()
  .required('requests.errors.statementRequired')
  .max(MAX_STATEMENT_LENGTH, 'requests.errors.statementTooLong');

const reason = string().required('requests.errors.reasonRequired');

const driver = object({
  name: string().trim().required('requests.errors.nameRequired').max(100, 'requests.errors.nameTooLong'),
  nationalId: string()
    .required('requests.errors.nationalIdRequired')
    .test('checksum', 'signIn.errors.nationalIdInvalid', (nationalId) => !nationalId || isIdCardNumber(nationalId)),
});

// A draft's count can be too high for a balance that has fallen since.
const instalmentCount = number().test('range', 'requests.errors.countRequired', (count, { options }) =>
  listInstalmentCounts(options.context.balance).includes(count),
);

/** The form of each request type. Its values are fields of the API's request, and its context is the ticket. */
export const REQUEST_FORMS = {
  objection: { schema: object({ reason, statement }), defaultValues: { reason: '', statement: '' } },
  driver_transfer: {
    schema: object({ driver, statement }),
    defaultValues: { driver: { name: '', nationalId: '' }, statement: '' },
  },
  instalments: {
    schema: object({ instalmentCount, reason, statement }),
    defaultValues: { instalmentCount: 2, reason: '', statement: '' },
  },
};
