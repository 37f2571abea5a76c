import { createBufferedDestination, createLogger } from './src/config/logger.js';
import { loadServerConfig, readEnvironment } from './src/config/settings.js';
import { createEvidenceGateway } from './src/gateways/evidenceGateway.js';
import { createMailer } from './src/gateways/mailer.js';
import { createPaymentGateway } from './src/gateways/paymentGateway.js';
import { createListeningServer, startServer, stopOnSignals } from './src/startServer.js';

const config = loadServerConfig(readEnvironment());
const logger = createLogger({ level: config.logLevel, destination: createBufferedDestination() });

const server = startServer({
  httpServer: await createListeningServer(config),
  paymentGateway: createPaymentGateway(config.paymentGateway),
  mailer: createMailer(config.mailer),
  evidenceGateway: config.evidence && createEvidenceGateway(config.evidence),
  config,
  logger,
});
// A silent database never confirms the end of a connection, whose socket would keep the process alive.
stopOnSignals(() => server.stop().then(() => process.exit()));
