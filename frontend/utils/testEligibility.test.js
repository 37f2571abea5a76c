import { listUnmetRequirements } from './testEligibility';

const NO_PERMIT = { minimumAgeDate: '2026-07-15', newPermitDate: '2026-10-15', carPermitPeriods: [] };
const ONE_PERMIT = { ...NO_PERMIT, carPermitPeriods: [{ from: '2026-08-01', until: '2027-05-01' }] };

it.each([
  ['2026-07-31', [{ code: 'permit_too_new', date: '2026-08-01' }]],
  ['2026-08-01', []],
  ['2027-05-01', []],
  ['2027-05-02', [{ code: 'permit_expired', date: '2027-05-01' }]],
])('checks a car test on %s against the permit', (testDate, expected) => {
  expect(listUnmetRequirements(ONE_PERMIT, 'licence_car', testDate)).toEqual(expected);
});

it('names the earliest date of a car test without a permit', () => {
  expect(listUnmetRequirements(NO_PERMIT, 'licence_car', '2026-07-17')).toEqual([
    { code: 'no_permit', date: '2026-10-15' },
  ]);
});

it.each([
  ['2026-07-14', [{ code: 'underage', date: '2026-07-15' }]],
  ['2026-07-15', []],
])('checks only the age for a motorcycle test on %s', (testDate, expected) => {
  expect(listUnmetRequirements(NO_PERMIT, 'licence_moto', testDate)).toEqual(expected);
});
