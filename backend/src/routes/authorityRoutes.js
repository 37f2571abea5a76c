import { createAuthorityController } from '../controllers/authorityController.js';

export function addAuthorityRoutes(router, { services, access }) {
  const controller = createAuthorityController(services);

  router.get('/authority/:recordType', access.requireAuthority, controller.exportRecords);
  router.put('/authority/:recordType', access.requireAuthority, controller.putRecords);
}
