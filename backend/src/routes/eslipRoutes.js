import { createEslipController } from '../controllers/eslipController.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { HOUR_MS } from '../utils/time.js';

const ESLIP_LIMIT = { name: 'eslip', limit: 10, windowMs: HOUR_MS, keyGenerator: (request) => request.session.userRef };

export function addEslipRoutes(router, context) {
  const { services, access } = context;
  const controller = createEslipController(services);
  const limitEslips = createRateLimiter(context, ESLIP_LIMIT);

  router.post('/eslip', access.requireNational, limitEslips, controller.createEslip);
}
