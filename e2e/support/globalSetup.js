const { exec } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:http');
const path = require('node:path');
const { promisify } = require('node:util');
const sirv = require('sirv');
const { startTestServer } = require('../../frontend/tests/support/testServer');

const DEV_PROJECT_DIRECTORY = path.resolve(__dirname, '../../frontend/dev');

/** Builds the browser preview, serves it, and starts a seeded API server. Returns the teardown. */
module.exports = async () => {
  await promisify(exec)('npx expo export --platform web --no-minify', { cwd: DEV_PROJECT_DIRECTORY });
  const serveFiles = sirv(path.join(DEV_PROJECT_DIRECTORY, 'dist'), { single: true });
  const webServer = createServer(serveFiles).listen(0, '127.0.0.1');
  await once(webServer, 'listening');
  process.env.TEST_APP_URL = `http://127.0.0.1:${webServer.address().port}`;
  const stopTestServer = await startTestServer(['--seed']);

  return async () => {
    webServer.close();
    await stopTestServer();
  };
};
