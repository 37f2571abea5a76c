/**
 * @typedef {import('../services/api-types').components['schemas']['TestEligibility']} TestEligibility
 * @typedef {{ code: 'underage' | 'no_permit' | 'permit_too_new' | 'permit_expired', date: string }} UnmetRequirement
 */

export const LICENCE_TEST_TYPES = { car: 'licence_car', motorcycle: 'licence_moto' };

export const isLicenceTest = (type) => Object.values(LICENCE_TEST_TYPES).includes(type);

function checkCarPermit({ carPermitPeriods, newPermitDate }, testDate) {
  if (carPermitPeriods.length === 0) {
    return { code: 'no_permit', date: newPermitDate };
  }
  const period = carPermitPeriods.find(({ until }) => until >= testDate);
  if (!period) {
    return { code: 'permit_expired', date: carPermitPeriods.at(-1).until };
  }
  return period.from > testDate ? { code: 'permit_too_new', date: period.from } : null;
}

/**
 * @param {TestEligibility} eligibility
 * @returns {UnmetRequirement[]} `date` is the earliest day for the test, or the last with `permit_expired`.
 */
export function listUnmetRequirements(eligibility, type, testDate) {
  const { minimumAgeDate } = eligibility;
  return [
    minimumAgeDate > testDate && { code: 'underage', date: minimumAgeDate },
    type === LICENCE_TEST_TYPES.car && checkCarPermit(eligibility, testDate),
  ].filter(Boolean);
}
