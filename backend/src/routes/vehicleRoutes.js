import { createVehicleController } from '../controllers/vehicleController.js';

export function addVehicleRoutes(router, { services, access }) {
  const controller = createVehicleController(services);

  router.get('/vehicles', access.requireNational, controller.listVehicles);
  router.get('/vehicles/:plate/mileage', access.requireNational, controller.getMileage);
}
