import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTransport } from 'nodemailer';

const OUTBOX_DIRECTORY = path.join(import.meta.dirname, 'outbox');

/**
 * Saves each message as an .eml file instead of sending it. It rejects a recipient that ends in `.invalid`.
 *
 * @returns {import('../src/gateways/mailer.js').Mailer}
 */
export function createFakeMailer({ from, outputDirectory = OUTBOX_DIRECTORY }) {
  const transporter = createTransport({ streamTransport: true, buffer: true }, { from });
  return {
    async sendMail(message) {
      if (message.to.endsWith('.invalid')) {
        throw new Error(`The recipient ${message.to} has the reserved domain .invalid`);
      }
      const { message: mimeContent } = await transporter.sendMail(message);
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${Date.now()}-${randomUUID()}.eml`), mimeContent);
    },
  };
}
