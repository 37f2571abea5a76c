export function createProfileController({ profileService }) {
  return {
    async getProfile(request, response) {
      response.json(await profileService.getProfile(request.session.userRef));
    },

    async putAddresses(request, response) {
      response.json(await profileService.replaceAddresses(request.session.userRef, request.body));
    },

    async updateAddresses(request, response) {
      response.json(await profileService.updateAddresses(request.session.userRef, request.body));
    },

    async updatePreferences(request, response) {
      response.json(await profileService.updatePreferences(request.session.userRef, request.body));
    },
  };
}
