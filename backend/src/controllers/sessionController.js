export function createSessionController({ signInService, sessionService }) {
  return {
    async createSession(request, response) {
      response.status(201).json(await signInService.signIn(request.body));
    },

    /** The access middleware has already extended the session. */
    confirmExtension(request, response) {
      response.status(204).end();
    },

    async deleteSession(request, response) {
      await sessionService.deleteSession(request.session);
      response.status(204).end();
    },
  };
}
