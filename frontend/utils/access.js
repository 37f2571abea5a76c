/** @typedef {keyof typeof ACCESS_LEVELS} AccessLevel */

/**
 * Mirrors `x-access` in openapi.yaml. `optional` is a public screen that also shows personal data, and
 * `optional_national` is one that a restricted session cannot use.
 */
const ACCESS_LEVELS = {
  public: {},
  optional: {},
  optional_national: { needsNational: true },
  session: { needsSession: true },
  national: { needsSession: true, needsNational: true },
  member: { needsSession: true, needsMember: true },
  national_member: { needsSession: true, needsNational: true, needsMember: true },
};

/**
 * @param {AccessLevel} accessLevel
 * @param {import('../services/api-types').components['schemas']['Session'] | null} session
 * @returns {'unauthorized' | 'restricted' | 'member_required' | null} Null when access is allowed.
 */
export function getAccessDenial(accessLevel, session) {
  const { needsSession, needsNational, needsMember } = ACCESS_LEVELS[accessLevel];
  if (needsSession && !session) {
    return 'unauthorized';
  }
  if (needsNational && session?.isForeignOrEntity) {
    return 'restricted';
  }
  if (needsMember && session.mode !== 'member') {
    return 'member_required';
  }
  return null;
}

/** @param {AccessLevel} accessLevel */
export function getSignInMode(accessLevel) {
  return ACCESS_LEVELS[accessLevel].needsMember ? 'member' : undefined;
}
