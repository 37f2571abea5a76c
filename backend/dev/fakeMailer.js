import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTransport } from 'nodemailer';

const OUTBOX_DIRECTORY = path.join(import.meta.dirname, 'outbox');

/**
 * Saves each message as an .eml file instead of sending it. It rejects a recipient that ends in `.invalid`, and has an
 * outage for one at `outage.test`.
 *
 * @returns {import('../src/gateways/mailer.js').Mailer}
 */
export function createFakeMailer({ from, outputDirectory = OUTBOX_DIRECTORY }) {
  const transporter = createTransport({ streamTransport: true, buffer: true }, { from });
  return {
    async sendMail(message) {
      if (message.to.endsWith('@outage.test')) {
        throw Object.assign(new Error('Connection timeout'), { command: 'CONN' });
      }
      if (message.to.endsWith('.invalid')) {
        const error = new Error(`The recipient ${message.to} has the reserved domain .invalid`);
        throw Object.assign(error, { command: 'RCPT TO', responseCode: 550 });
      }
      const { message: mimeContent } = await transporter.sendMail(message);
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${Date.now()}-${randomUUID()}.eml`), mimeContent);
    },
  };
}
