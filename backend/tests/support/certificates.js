import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Writes a self-signed certificate for 127.0.0.1 and its key to `outputDirectory`. */
export function generateCertificate(outputDirectory) {
  const certificatePath = path.join(outputDirectory, 'fullchain.pem');
  const keyPath = path.join(outputDirectory, 'privkey.pem');
  const options = '-x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=luban-test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', ['req', ...options.split(' '), '-out', certificatePath, '-keyout', keyPath], {
    stdio: 'pipe',
  });
  return { certificatePath, keyPath };
}
