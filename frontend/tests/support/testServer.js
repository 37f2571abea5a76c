const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const SERVER_PATH = path.resolve(__dirname, '../../../backend/dev/testServer.js');

/**
 * Starts the real server on a database of its own, and publishes its address to the test workers through
 * TEST_API_URL and TEST_AUTHORITY_API_KEY. Returns a function that stops it.
 */
exports.startTestServer = async (serverArguments = []) => {
  const serverProcess = fork(SERVER_PATH, serverArguments, { execArgv: [] });
  const { apiUrl, authorityApiKey } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`The test server exited with code ${exitCode}`)));
  });
  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_AUTHORITY_API_KEY = authorityApiKey;

  return async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  };
};
