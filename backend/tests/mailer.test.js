import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { createFakeMailer } from '../dev/fakeMailer.js';
import { createMailer } from '../src/gateways/mailer.js';
import { createTemporaryDirectory } from './support/processes.js';
import { startSmtpServer } from './support/smtp.js';

const SENDER = 'Luban <eslip@example.com>';
const MESSAGE = { to: 'driver@example.com', subject: 'E-slip', text: 'Total: NT$6,180' };
const MIME_PATTERN = /From: Luban <eslip@example\.com>.*To: driver@example\.com.*Total: NT\$6,180/s;

describe('the SMTP mailer', () => {
  it('delivers the message from the configured sender', async () => {
    const receivedMessages = [];
    const smtpUrl = await startSmtpServer({
      async onData(stream, session, callback) {
        receivedMessages.push(await readText(stream));
        callback();
      },
    });

    await createMailer({ smtpUrl, from: SENDER }).sendMail(MESSAGE);

    expect(receivedMessages).toEqual([expect.stringMatching(MIME_PATTERN)]);
  });

  it('rejects when the server refuses the recipient', async () => {
    const smtpUrl = await startSmtpServer({ onRcptTo: (address, session, callback) => callback(new Error('Unknown')) });

    const delivery = createMailer({ smtpUrl, from: SENDER }).sendMail(MESSAGE);

    await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
  });

  it('times out when the server stops responding', async () => {
    const smtpUrl = await startSmtpServer({ onRcptTo: () => {} });

    const delivery = createMailer({ smtpUrl, from: SENDER, timeoutMs: 300 }).sendMail(MESSAGE);

    await expect(delivery).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});

describe('the fake mailer', () => {
  it('saves the message in outputDirectory', async () => {
    const outputDirectory = createTemporaryDirectory();

    await createFakeMailer({ from: SENDER, outputDirectory }).sendMail(MESSAGE);

    const [fileName] = readdirSync(outputDirectory);
    expect(readFileSync(path.join(outputDirectory, fileName), 'utf8')).toMatch(MIME_PATTERN);
  });
});
