import { createVehicleController } from '../controllers/vehicleController.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { DAY_MS } from '../utils/time.js';

// Failed lookups count too, so that a car's month cannot be found by trying every one.
const MILEAGE_LOOKUP_LIMIT = {
  name: 'mileage-lookup',
  limit: 30,
  windowMs: DAY_MS,
  keyGenerator: (request) => request.session.userRef,
};

export function addVehicleRoutes(router, context) {
  const { services, access } = context;
  const controller = createVehicleController(services);
  const limitMileageLookups = createRateLimiter(context, MILEAGE_LOOKUP_LIMIT);

  router.get('/vehicles', access.requireNational, controller.listVehicles);
  router.get('/vehicles/:plate/mileage', access.requireNational, controller.getMileage);
  router.post('/mileage-lookups', access.requireNational, limitMileageLookups, controller.lookUpMileage);
}
