import { createProfileController } from '../controllers/profileController.js';

export function addProfileRoutes(router, { services, access }) {
  const controller = createProfileController(services);

  router.get('/profile', access.requireMember, controller.getProfile);
  router.put('/profile/addresses', access.requireMember, controller.putAddresses);
  router.patch('/profile/addresses', access.requireMember, controller.updateAddresses);
  router.patch('/profile/preferences', access.requireMember, controller.updatePreferences);
}
