import { isDatabaseUnavailable, unwrapQueryError } from '../db/errors.js';

const UNDEFINED_TABLE_CODE = '42P01';

function describeError(error) {
  const { code, message } = unwrapQueryError(error);
  if (isDatabaseUnavailable(error)) {
    return `The database at DATABASE_URL is unavailable: ${message || code}`;
  }
  return code === UNDEFINED_TABLE_CODE ? `${message}; run "npm run migrate" first` : message;
}

/** Runs `main`. A failure prints its cause, without a stack trace or query parameters, and sets the exit code. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}
