import { assertMember, assertNational } from '../services/accessRules.js';
import { createApiError } from '../utils/apiError.js';
import { computeHmac, isSecretEqual } from '../utils/crypto.js';
import { getSecondsUntil } from '../utils/time.js';

function getBearerToken(request) {
  return /^Bearer (.+)$/i.exec(request.get('Authorization'))?.[1] ?? '';
}

/** Creates one middleware for each `x-access` value of openapi.yaml. The session ones set `request.session`. */
export function createAccessMiddleware({ services: { sessionService, deviceUpdateService }, config, clock }) {
  const createSessionGuard =
    (...assertions) =>
    async (request, response, next) => {
      const shouldExtend = request.get('Background-Request') !== 'true';
      const session = await sessionService.findSession(getBearerToken(request), { shouldExtend });
      if (!session) {
        throw createApiError(401, 'unauthorized', 'The session token is unknown or expired');
      }
      response.set('Session-Expires-In', getSecondsUntil(session.expiresAt, clock.now()));
      assertions.forEach((assertAccess) => assertAccess(session));
      request.session = session;
      next();
    };

  return {
    requireSession: createSessionGuard(),
    requireNational: createSessionGuard(assertNational),
    requireMember: createSessionGuard(assertMember),
    requireNationalMember: createSessionGuard(assertNational, assertMember),

    /** For a public route: `request.session` is null without a valid token, and is never extended. */
    async loadOptionalSession(request, response, next) {
      const token = getBearerToken(request);
      request.session = token ? await sessionService.findSession(token) : null;
      next();
    },

    /** One query both verifies the poll token and reads `request.deviceUpdates`. */
    async requireDevice(request, response, next) {
      request.deviceUpdates = await deviceUpdateService.findUpdates(getBearerToken(request));
      if (!request.deviceUpdates) {
        throw createApiError(401, 'unauthorized', 'The poll token is unknown, revoked or expired');
      }
      next();
    },

    requireAuthority(request, response, next) {
      if (!isSecretEqual(getBearerToken(request), config.authorityApiKey)) {
        throw createApiError(401, 'unauthorized', "The bearer token is not the authority's API key");
      }
      next();
    },

    requireGateway(request, response, next) {
      const expectedSignature = computeHmac(config.paymentCallbackSecret, request.rawBody ?? '');
      if (!isSecretEqual(request.get('X-Signature')?.toLowerCase() ?? '', expectedSignature)) {
        throw createApiError(401, 'unauthorized', 'X-Signature does not match the request body');
      }
      next();
    },
  };
}
