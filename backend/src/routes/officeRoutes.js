import { createOfficeController } from '../controllers/officeController.js';

export function addOfficeRoutes(router, { services }) {
  const controller = createOfficeController(services);

  router.get('/offices', controller.listOffices);
  router.get('/announcements', controller.listAnnouncements);
}
