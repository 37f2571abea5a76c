import { createApiError } from '../utils/apiError.js';

export function assertNational(session) {
  if (session.isForeignOrEntity) {
    throw createApiError(403, 'restricted', 'The operation is not available to a session with isForeignOrEntity');
  }
}

export function assertMember(session) {
  if (session.mode !== 'member') {
    throw createApiError(403, 'member_required', `The session has mode "${session.mode}"; expected "member"`);
  }
}
