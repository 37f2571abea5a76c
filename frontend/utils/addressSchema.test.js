import { INVALID_ADDRESS_CASES, VALID_ADDRESS_CASES } from '../../backend/tests/support/addressCases';
import { addressFormSchema } from './addressSchema';

const ADDRESS = { postcode: '106', city: '臺北市', district: '大安區', street: '復興南路一段 1 號' };

const validateFields = (fields) => addressFormSchema.validate({ residenceAddress: { ...ADDRESS, ...fields } });

it.each(VALID_ADDRESS_CASES)('accepts %j, as the server does', async (fields) => {
  await expect(validateFields(fields)).resolves.toMatchObject({ residenceAddress: fields });
});

it.each(INVALID_ADDRESS_CASES)('rejects %j for its %s, as the server does', async (fields, fieldName, error) => {
  await expect(validateFields(fields)).rejects.toMatchObject({
    path: `residenceAddress.${fieldName}`,
    message: `addresses.errors.${error}`,
  });
});
