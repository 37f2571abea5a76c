export function createOfficeController({ officeService, announcementService }) {
  return {
    async listOffices(request, response) {
      response.type('json').send(await officeService.getOfficeListJson());
    },

    async listAnnouncements(request, response) {
      const { lat, lng } = request.query;
      response.json(await announcementService.listAnnouncements({ lat, lng }));
    },
  };
}
