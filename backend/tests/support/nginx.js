import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, vi } from 'vitest';
import { generateCertificate } from './certificates.js';
import { findFreePort, POLL_OPTIONS } from './servers.js';

const DEPLOYMENT_GUIDE_URL = new URL('../../../docs/deployment.md', import.meta.url);
const TEMPORARY_PATH_NAMES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Takes the place of the authority's network in the documented configuration. */
export const AUTHORITY_ADDRESS = '127.0.0.10';

/** Returns the guide's configuration with only its addresses and directories replaced. */
function buildConfiguration({ directory, port, upstreamUrls }) {
  const [firstHost, secondHost] = upstreamUrls.map((url) => new URL(url).host);
  const [, documentedBlock] = /```nginx\n(.+?)```/s.exec(readFileSync(DEPLOYMENT_GUIDE_URL, 'utf8'));
  const replacements = {
    'server 127.0.0.1:3000;': `server ${firstHost};`,
    'server 127.0.0.1:3001;': `server ${secondHost};`,
    'listen 443': `listen 127.0.0.1:${port}`,
    '10.0.0.0/8': AUTHORITY_ADDRESS,
    '/etc/luban': directory,
    '/var/log/nginx': directory,
    '/var/cache': directory,
  };

  let httpBlock = documentedBlock;
  for (const [text, replacement] of Object.entries(replacements)) {
    if (!httpBlock.includes(text)) {
      throw new Error(`The nginx configuration in docs/deployment.md does not contain "${text}"`);
    }
    httpBlock = httpBlock.replaceAll(text, replacement);
  }
  const temporaryPaths = TEMPORARY_PATH_NAMES.map((name) => `${name}_temp_path ${name};`).join('\n');
  return `daemon off;\npid nginx.pid;\nevents {}\nhttp {\n${temporaryPaths}\naccess_log off;\n${httpBlock}}\n`;
}

/** Starts nginx in front of two servers, for all the tests of a file. */
export async function startNginx(upstreamUrls) {
  const directory = mkdtempSync(path.join(tmpdir(), 'luban-nginx-'));
  // Under root, the workers run as another user.
  chmodSync(directory, 0o755);
  const { certificatePath } = generateCertificate(directory);
  const port = await findFreePort();
  writeFileSync(path.join(directory, 'nginx.conf'), buildConfiguration({ directory, port, upstreamUrls }));

  const child = spawn('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: 'inherit' });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  afterAll(async () => {
    child.kill();
    await exit;
    rmSync(directory, { recursive: true });
  });
  // nginx writes this file once it is listening.
  await vi.waitUntil(() => existsSync(path.join(directory, 'nginx.pid')), POLL_OPTIONS);

  return {
    url: `https://127.0.0.1:${port}`,
    certificate: readFileSync(certificatePath),
    readAccessLog: () => readFileSync(path.join(directory, 'luban.log'), 'utf8'),
  };
}
