import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export const generateToken = () => randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

/** A generated token is too random to need a salt or a key. */
export const hashToken = (token) => hash('sha256', token);

/** Returns the hex HMAC-SHA256 of `data`. */
export function computeHmac(key, data) {
  return createHmac('sha256', key).update(data).digest('hex');
}

/** Compares in constant time. Hashing first gives both operands the same length. */
export function isSecretEqual(actualSecret, expectedSecret) {
  return timingSafeEqual(hash('sha256', actualSecret, 'buffer'), hash('sha256', expectedSecret, 'buffer'));
}
