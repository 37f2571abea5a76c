import { isLoopback } from '../src/utils/loopback.js';

/** The development keys are public. A request with an Origin comes from a web page, which may be of any site. */
export function requireLocalClient(request, response, next) {
  if (isLoopback(request.socket.remoteAddress) && !request.get('Origin')) {
    next();
    return;
  }
  response.status(403).json({ code: 'restricted', message: `${request.baseUrl} is served only to this machine` });
}
