import { createAuthorityController } from '../controllers/authorityController.js';
import { createMetricsController } from '../controllers/metricsController.js';

export function addAuthorityRoutes(router, { services, access, database, clock, config }) {
  const controller = createAuthorityController({ database, clock, config });
  const metricsController = createMetricsController(services);

  router.get('/authority/metrics', access.requireAuthority, metricsController.getMetrics);
  router.get('/authority/:recordType', access.requireAuthority, controller.exportRecords);
  router.put('/authority/:recordType', access.requireAuthority, controller.putRecords);
}
