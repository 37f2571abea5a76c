import { readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { loadServerConfig } from '../src/config/settings.js';

export const GATEWAY_PATH = '/dev/gateway';
export const EVIDENCE_PATH = '/dev/evidence';

// Expo Go and the browser preview.
const DEV_RETURN_URL_PATTERN = /^(exps?:\/\/[^/\s]+\/--|http:\/\/[^/\s]+)\/payment$/;

// `.env` is not read: it may name a production database, which must never receive the test logins.
export const devEnvironment = { ...dotenv.parse(readFileSync(new URL('dev.env', import.meta.url))), ...process.env };

/** Returns the settings of a server that listens on `port` and serves the fake gateways itself. */
export function createDevEnvironment({ databaseUrl, port }) {
  const publicUrl = `http://127.0.0.1:${port}`;
  return {
    ...devEnvironment,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: publicUrl,
    PAYMENT_GATEWAY_URL: publicUrl + GATEWAY_PATH,
    EVIDENCE_URL: publicUrl + EVIDENCE_PATH,
  };
}

export function createDevConfig({ databaseUrl, port }) {
  const config = loadServerConfig(createDevEnvironment({ databaseUrl, port }));
  return {
    ...config,
    isAllowedReturnUrl: (returnUrl) => config.isAllowedReturnUrl(returnUrl) || DEV_RETURN_URL_PATTERN.test(returnUrl),
  };
}
