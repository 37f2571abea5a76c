export function createVehicleController({ vehicleService }) {
  return {
    async listVehicles(request, response) {
      response.json({ items: await vehicleService.listVehicles(request.session.userRef) });
    },

    async getMileage(request, response) {
      const vehicleKey = { plate: request.params.plate, kind: request.query.kind };
      response.json(await vehicleService.getMileage(request.session.userRef, vehicleKey));
    },

    async lookUpMileage(request, response) {
      response.json(await vehicleService.lookUpMileage(request.body));
    },
  };
}
