import { createMessageController } from '../controllers/messageController.js';

export function addMessageRoutes(router, { services, access }) {
  const controller = createMessageController(services);

  router.get('/messages', access.requireMember, controller.listMessages);
  router.post('/messages/read-all', access.requireMember, controller.markAllMessagesRead);
  router.get('/messages/:id', access.requireMember, controller.getMessage);
  router.patch('/messages/:id', access.requireMember, controller.updateMessage);
}
