export function createLicenceController({ licenceService }) {
  return {
    async listLicences(request, response) {
      response.json({ items: await licenceService.listLicences(request.session.userRef) });
    },

    async listPoints(request, response) {
      response.json({ items: await licenceService.listPoints(request.session.userRef) });
    },

    async listLearnerPermits(request, response) {
      response.json({ items: await licenceService.listLearnerPermits(request.session.userRef) });
    },
  };
}
