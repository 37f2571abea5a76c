import { createHealthController } from '../controllers/healthController.js';

export function addHealthRoutes(router, { services }) {
  const controller = createHealthController(services);

  router.get('/health', controller.getHealth);
}
