import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createAccessMiddleware } from './src/middleware/access.js';
import { parseJsonBody, parseRecordBatchBody } from './src/middleware/bodyParsers.js';
import { disableCaching } from './src/middleware/caching.js';
import { createErrorHandler, rejectUnknownRoute } from './src/middleware/errorHandler.js';
import { createOpenApiValidator } from './src/middleware/openApiValidator.js';
import { createRequestLogger } from './src/middleware/requestLogger.js';
import { createRouter } from './src/routes/index.js';
import { createServices } from './src/services/index.js';

// A smaller response saves too few packets to be worth the CPU time.
const COMPRESSION_THRESHOLD = '4kb';

/** @param {import('./src/services/index.js').Dependencies} dependencies */
export function createApp(dependencies) {
  const { database, config, clock, logger } = dependencies;
  const services = createServices(dependencies);
  const access = createAccessMiddleware({ services, config, clock });

  const app = express();
  app.locals.services = services;
  app.set('etag', false);
  app.set('trust proxy', config.trustedProxyCount);

  app.use(createRequestLogger({ logger, metricsService: services.metricsService }));
  app.use(helmet());
  app.use(compression({ threshold: COMPRESSION_THRESHOLD }));
  app.use(disableCaching);
  // The API key is checked first, so that only the authority can make the server parse a large body.
  app.use('/authority', access.requireAuthority, parseRecordBatchBody);
  app.use(parseJsonBody);
  app.use(createOpenApiValidator(config));
  app.use(createRouter({ services, access, database, config, clock, logger }));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
