const { startTestServer } = require('./testServer');

module.exports = async () => {
  globalThis.stopTestServer = await startTestServer();
};
