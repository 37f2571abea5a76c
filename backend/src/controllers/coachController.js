export function createCoachController({ coachService }) {
  return {
    async searchCoaches(request, response) {
      response.json(await coachService.searchCoaches(request.query.plate));
    },

    async getCoach(request, response) {
      response.json(await coachService.getCoach(request.params.plate));
    },
  };
}
