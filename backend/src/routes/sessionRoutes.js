import { createSessionController } from '../controllers/sessionController.js';

export function addSessionRoutes(router, { services, access }) {
  const controller = createSessionController(services);

  router.post('/session', controller.createSession);
  router.post('/session/extend', access.requireSession, controller.confirmExtension);
  router.delete('/session', access.requireSession, controller.deleteSession);
}
