import { allowPublicCaching } from '../middleware/caching.js';

// The response includes the live queues.
const OFFICES_MAX_AGE_SECONDS = 15;

export function createOfficeController({ officeService, announcementService }) {
  return {
    async listOffices(request, response) {
      const items = await officeService.listOffices();
      allowPublicCaching(response, OFFICES_MAX_AGE_SECONDS);
      response.json({ items });
    },

    async listAnnouncements(request, response) {
      const { lat, lng } = request.query;
      response.json(await announcementService.listAnnouncements({ lat, lng }));
    },
  };
}
