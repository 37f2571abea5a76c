import { createCoachReports } from '../simulator/coachReports.js';
import { createCounterReports } from '../simulator/counterReports.js';

/** @type {import('./index.js').Seed} */
export const counterSeed = { recordType: 'counters', createItems: createCounterReports, isRepeatable: true };

/** @type {import('./index.js').Seed} */
export const coachSeed = { recordType: 'coaches', createItems: createCoachReports, isRepeatable: true };
