import { createAssistantController } from '../controllers/assistantController.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { MINUTE_MS } from '../utils/time.js';

// Per IP address, which many subscribers of a mobile carrier can share.
const QUESTION_LIMIT = { name: 'assistant-question', limit: 120, windowMs: MINUTE_MS };

export function addAssistantRoutes(router, context) {
  const { services, access } = context;
  const controller = createAssistantController(services);
  const limitQuestions = createRateLimiter(context, QUESTION_LIMIT);

  router.post('/assistant', limitQuestions, access.loadOptionalSession, controller.askAssistant);
}
