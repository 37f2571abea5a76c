import { createCoachController } from '../controllers/coachController.js';

export function addCoachRoutes(router, { services }) {
  const controller = createCoachController(services);

  router.get('/coaches', controller.searchCoaches);
  router.get('/coaches/:plate', controller.getCoach);
}
