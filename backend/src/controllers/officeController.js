export function createOfficeController({ officeService, announcementService }) {
  return {
    async listOffices(request, response) {
      response.json({ items: await officeService.listOffices() });
    },

    async listAnnouncements(request, response) {
      const { lat, lng } = request.query;
      response.json(await announcementService.listAnnouncements({ lat, lng }));
    },
  };
}
