import { createAttachmentController } from '../controllers/attachmentController.js';
import { createTicketRequestController } from '../controllers/ticketRequestController.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { parseUpload } from '../middleware/uploadParser.js';
import { DAY_MS } from '../utils/time.js';

const DAILY_LIMIT = { windowMs: DAY_MS, keyGenerator: (request) => request.session.userRef };

export function addTicketRequestRoutes(router, context) {
  const { services, access } = context;
  const requestController = createTicketRequestController(services);
  const attachmentController = createAttachmentController(services);
  const limitRequests = createRateLimiter(context, { ...DAILY_LIMIT, name: 'ticket-request', limit: 500 });
  const limitUploads = createRateLimiter(context, { ...DAILY_LIMIT, name: 'upload', limit: 50 });

  router.get('/ticket-requests', access.requireMember, requestController.listRequests);
  router.post('/ticket-requests', access.requireMember, limitRequests, requestController.createRequest);
  router.get('/ticket-requests/:id', access.requireMember, requestController.getRequest);
  router.delete('/ticket-requests/:id', access.requireMember, requestController.withdrawRequest);
  router.post('/attachments', access.requireMember, limitUploads, parseUpload, attachmentController.createAttachment);
  router.get('/attachments/:id', access.requireMember, attachmentController.getOwnAttachment);
  router.get('/authority/attachments/:id', access.requireAuthority, attachmentController.getFiledAttachment);
}
