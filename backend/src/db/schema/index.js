export * from './bills.js';
export * from './payments.js';
export * from './people.js';
export * from './rateLimits.js';
export * from './vehicles.js';
