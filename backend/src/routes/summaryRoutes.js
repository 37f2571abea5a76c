import { createSummaryController } from '../controllers/summaryController.js';

export function addSummaryRoutes(router, { services, access }) {
  const controller = createSummaryController(services);

  router.get('/summary', access.requireSession, controller.getSummary);
}
