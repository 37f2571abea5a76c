// The production server in a child process. Its parent sets the clock and starts the jobs; see servers.js.
import cron from 'node-cron';
import { createLogger } from '../../src/config/logger.js';
import { loadServerConfig } from '../../src/config/settings.js';
import { createMailer } from '../../src/gateways/mailer.js';
import { createPaymentGateway } from '../../src/gateways/paymentGateway.js';
import { createListeningServer, startServer, stopOnSignals } from '../../src/startServer.js';

const config = loadServerConfig(process.env);
const httpServer = await createListeningServer({ host: '127.0.0.1', port: 0 });
let currentTime;

const server = startServer({
  httpServer,
  config,
  clock: { now: () => new Date(currentTime) },
  logger: createLogger({ level: 'debug' }),
  paymentGateway: createPaymentGateway(config.paymentGateway),
  mailer: createMailer(config.mailer),
});
stopOnSignals(server.stop);

const tasks = [...cron.getTasks().values()];
await Promise.all(tasks.map((task) => task.stop()));

process.on('message', async ({ time, jobName }) => {
  currentTime = time;
  if (jobName) {
    await tasks.find((task) => task.name === jobName).execute();
  }
  process.send('done');
});
process.on('disconnect', () => process.exit());
process.send({ port: httpServer.address().port });
