import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

const smtpServers = [];

/** Starts an SMTP server that runs until the end of the test file, and returns its URL. It accepts all mail by default. */
export async function startSmtpServer(handlers) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  // Emitted for a connection that a test drops.
  smtpServer.on('error', () => {});
  smtpServers.push(smtpServer);
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  return `smtp://127.0.0.1:${smtpServer.server.address().port}`;
}

afterAll(() => Promise.all(smtpServers.map((smtpServer) => new Promise((resolve) => smtpServer.close(resolve)))));
