export function createDeviceController({ deviceService }) {
  return {
    async createDevice(request, response) {
      response.status(201).json(await deviceService.createDevice(request.session, request.body));
    },

    async listDevices(request, response) {
      response.json({ items: await deviceService.listDevices(request.session) });
    },

    async deleteDevice(request, response) {
      await deviceService.deleteDevice(request.session, request.params.id);
      response.status(204).end();
    },

    getDeviceUpdates(request, response) {
      response.json(request.deviceUpdates);
    },
  };
}
