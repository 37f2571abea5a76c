import { createQuestionController } from '../controllers/questionController.js';

export function addQuestionRoutes(router, { services }) {
  const controller = createQuestionController(services);

  router.get('/questions', controller.getQuestionBank);
}
