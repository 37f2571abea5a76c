import { createSessionController } from '../controllers/sessionController.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { MINUTE_MS } from '../utils/time.js';

// Mobile carriers put many subscribers behind one IP address, so the limit is high and counts only failures.
const FAILED_SIGN_IN_LIMIT = {
  name: 'failed-sign-in',
  limit: 100,
  windowMs: 15 * MINUTE_MS,
  skipSuccessfulRequests: true,
  requestWasSuccessful: (request, response) => ![401, 423].includes(response.statusCode),
};

export function addSessionRoutes(router, context) {
  const { services, access } = context;
  const controller = createSessionController(services);
  const limitFailedSignIns = createRateLimiter(context, FAILED_SIGN_IN_LIMIT);

  router.post('/session', limitFailedSignIns, controller.createSession);
  router.post('/session/extend', access.requireSession, controller.confirmExtension);
  router.delete('/session', access.requireSession, controller.deleteSession);
}
