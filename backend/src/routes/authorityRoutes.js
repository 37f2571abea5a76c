import { createAuthorityController } from '../controllers/authorityController.js';

export function addAuthorityRoutes(router, { access, database, clock, config }) {
  const controller = createAuthorityController({ database, clock, config });

  router.get('/authority/:recordType', access.requireAuthority, controller.exportRecords);
  router.put('/authority/:recordType', access.requireAuthority, controller.putRecords);
}
