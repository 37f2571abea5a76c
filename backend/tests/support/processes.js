import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';

const OUTPUT_TIMEOUT_MS = 20_000;

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'luban-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function writeTemporaryFile(fileName, content) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}

/** Starts a script of the backend with only `environment`, in a directory that has no `.env` file. */
export function startScript(scriptPath, { args = [], environment }) {
  const options = { cwd: createTemporaryDirectory(), env: environment, execArgv: [], silent: true };
  const child = fork(new URL(`../../${scriptPath}`, import.meta.url), args, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }

  const events = [once(child, 'exit'), once(child.stdout, 'end'), once(child.stderr, 'end')];
  const result = Promise.all(events).then(([[exitCode]]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill();
    await result;
  });
  return {
    child,
    result,
    waitForOutput: (text) => expect.poll(() => output, { timeout: OUTPUT_TIMEOUT_MS }).toContain(text),
  };
}

export function runScript(scriptPath, options) {
  return startScript(scriptPath, options).result;
}
