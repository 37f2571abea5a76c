import { ipKeyGenerator } from 'express-rate-limit';

export function createSessionController({ signInService, sessionService }) {
  return {
    async createSession(request, response) {
      // One IPv6 subscriber has a whole subnet, which this reduces to one key.
      const clientAddress = ipKeyGenerator(request.ip);
      response.status(201).json(await signInService.signIn(request.body, clientAddress));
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
