import { createDeviceController } from '../controllers/deviceController.js';

export function addDeviceRoutes(router, { services, access }) {
  const controller = createDeviceController(services);

  router.post('/devices', access.requireSession, controller.createDevice);
  router.get('/devices', access.requireSession, controller.listDevices);
  router.delete('/devices/:id', access.requireSession, controller.deleteDevice);
  router.get('/device-updates', access.requireDevice, controller.getDeviceUpdates);
}
