import { createAuthorityController } from '../controllers/authorityController.js';

export function addAuthorityRoutes(router, { services, access }) {
  const controller = createAuthorityController(services);

  router.put('/authority/:recordType', access.requireAuthority, controller.putRecords);
}
