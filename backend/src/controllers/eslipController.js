export function createEslipController({ eslipService }) {
  return {
    async createEslip(request, response) {
      response.status(201).json(await eslipService.createEslip(request.session.userRef, request.body));
    },
  };
}
