import { setTimeout } from 'node:timers/promises';
import express from 'express';

const MODES = ['delay', 'drop', 'fail', 'refuse', 'none'];
// Longer than the app's timeout.
const DEFAULT_DELAY_MS = 20_000;

function isInScope(request, { path = '/', method = request.method, token }) {
  const isSessionInScope = !token || request.get('Authorization') === `Bearer ${token}`;
  return request.path.startsWith(path) && request.method === method && isSessionInScope;
}

/**
 * `PUT /dev/faults` with `{ mode, delayMs?, path?, method?, token? }` makes the API delay, drop its reply after handling
 * the request, fail (500) or refuse (401) until the mode is set to `none`. `path` limits the fault to a path prefix,
 * `method` to one HTTP method, and `token` to one session. Each token has one fault, and so has the API as a whole.
 */
export function createFaultInjector() {
  const faultsByToken = new Map();

  function setFault(request, response) {
    const fault = request.body ?? {};
    if (!MODES.includes(fault.mode)) {
      const message = `mode is "${fault.mode}"; expected one of ${MODES.join(', ')}`;
      response.status(400).json({ code: 'invalid_request', message });
      return;
    }
    if (fault.mode === 'none') {
      faultsByToken.delete(fault.token);
    } else {
      faultsByToken.set(fault.token, fault);
    }
    response.status(204).end();
  }

  async function injectFault(request, response, next) {
    const fault = faultsByToken.values().find((candidate) => isInScope(request, candidate));
    switch (fault?.mode) {
      case 'fail':
        response.status(500).json({ code: 'internal_error', message: 'Injected fault' });
        break;
      case 'refuse':
        response.status(401).json({ code: 'unauthorized', message: 'Injected fault' });
        break;
      case 'drop':
        response.end = () => response.destroy();
        next();
        break;
      case 'delay':
        await setTimeout(fault.delayMs ?? DEFAULT_DELAY_MS, undefined, { ref: false });
        next();
        break;
      default:
        next();
    }
  }

  // Any content type is parsed as JSON, so that `curl -d` needs no header.
  return express
    .Router()
    .put('/dev/faults', express.json({ type: '*/*' }), setFault)
    .use(injectFault);
}
