import { createTransport } from 'nodemailer';

/**
 * @typedef {object} Mailer
 * @property {(message: import('nodemailer').SendMailOptions) => Promise<unknown>} sendMail Rejects unless the
 *   message was accepted for delivery.
 */

// Well under the app's 15-second timeout, so that the app receives the outcome.
const DEFAULT_TIMEOUT_MS = 5000;

/** @returns {Mailer} */
export function createMailer({ smtpUrl, from, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  return createTransport(
    { url: smtpUrl, connectionTimeout: timeoutMs, greetingTimeout: timeoutMs, socketTimeout: timeoutMs },
    { from },
  );
}
