import { createHmac, hash, timingSafeEqual } from 'node:crypto';

/** Returns the hex HMAC-SHA256 of `data`. */
export function computeHmac(key, data) {
  return createHmac('sha256', key).update(data).digest('hex');
}

/** Compares in constant time. Hashing first gives both operands the same length. */
export function isSecretEqual(actualSecret, expectedSecret) {
  return timingSafeEqual(hash('sha256', actualSecret, 'buffer'), hash('sha256', expectedSecret, 'buffer'));
}
