import { ipKeyGenerator } from 'express-rate-limit';
import { createAssistantController } from '../controllers/assistantController.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { MINUTE_MS } from '../utils/time.js';

// Many subscribers of a mobile carrier can share an IP address, so that is the key only without a session.
const QUESTION_LIMIT = {
  name: 'assistant-question',
  limit: 120,
  windowMs: MINUTE_MS,
  keyGenerator: ({ session, ip }) => (session ? `person:${session.userRef}` : `address:${ipKeyGenerator(ip)}`),
};

export function addAssistantRoutes(router, context) {
  const { services, access } = context;
  const controller = createAssistantController(services);
  const limitQuestions = createRateLimiter(context, QUESTION_LIMIT);

  router.post('/assistant', access.loadOptionalSession, limitQuestions, controller.askAssistant);
}
