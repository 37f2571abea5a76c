import { createLicenceController } from '../controllers/licenceController.js';

export function addLicenceRoutes(router, { services, access }) {
  const controller = createLicenceController(services);

  router.get('/licences', access.requireNationalMember, controller.listLicences);
  router.get('/points', access.requireNational, controller.listPoints);
  router.get('/learner-permits', access.requireNational, controller.listLearnerPermits);
}
