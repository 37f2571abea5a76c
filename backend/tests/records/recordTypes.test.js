import { describe, expect, it } from 'vitest';
import { createColumnMatcher } from '../../src/records/columnMapping.js';
import { RECORD_TYPES } from '../../src/records/types/index.js';
import { insertPerson } from '../support/people.js';
import { putRecords } from '../support/records.js';

describe.each([...RECORD_TYPES])('the record type %s', (_name, { fields }) => {
  it("has a Chinese name as each field's first alias", () => {
    const unnamedFields = Object.keys(fields).filter((name) => !/\p{Script=Han}/u.test(fields[name].aliases[0]));

    expect(unnamedFields).toEqual([]);
  });

  it('has no name that means two fields', () => {
    const matchColumns = createColumnMatcher(fields);

    const conflictingColumns = Object.entries(fields).flatMap(([name, { aliases }]) =>
      matchColumns([name, ...aliases]).filter((column) => column.fieldName !== name),
    );

    expect(conflictingColumns).toEqual([]);
  });
});

it('rejects a learner permit that expires before it is issued', async () => {
  const permit = { permitNo: 'L1', ownerRef: (await insertPerson()).userRef, class: '普通小型車' };

  const response = await putRecords('learner-permits', [{ ...permit, issuedAt: '115/7/1', expiresAt: '114/7/1' }]);

  expect(response.body.message).toBe(
    'index 0, field expiresAt: expected a date on or after issuedAt; received "2025-07-01"',
  );
});

it('rejects a vehicle that is manufactured in the future', async () => {
  const vehicle = { kind: 'car', plate: 'ABC-1234', ownerRef: 'owner', manufactureMonth: '2081-03' };

  const response = await putRecords('vehicles', [vehicle]);

  expect(response.body.message).toMatch(/field manufactureMonth: .* in the future/);
});
