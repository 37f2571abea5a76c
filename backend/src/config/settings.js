import dotenv from 'dotenv';
import { cleanEnv, email, host, makeValidator, port, str, url } from 'envalid';
import { DEFAULT_DATABASE_TIMEOUT_MS } from '../db/database.js';
import { isLoopback } from '../utils/loopback.js';

const APP_RETURN_URL = 'luban://payment';
const MAIL_SENDER_NAME = '路伴 Luban';

const defineSecretSetting = makeValidator((value) => {
  if (value.trim() === '') {
    throw new Error('expected a non-empty secret');
  }
  return value;
});

function createIntegerValidator(minimum) {
  return makeValidator((value) => {
    if (!/^\d+$/.test(value) || Number(value) < minimum) {
      throw new Error(`expected an integer of at least ${minimum}; received "${value}"`);
    }
    return Number(value);
  });
}

const defineCountSetting = createIntegerValidator(0);
const defineDurationSetting = createIntegerValidator(1);

const DATABASE_SETTINGS = { DATABASE_URL: url() };
const RECORD_SETTINGS = { ...DATABASE_SETTINGS, NATIONAL_ID_HMAC_KEY: defineSecretSetting() };
const SERVER_SETTINGS = {
  ...RECORD_SETTINGS,
  DATABASE_TIMEOUT_MS: defineDurationSetting({ default: DEFAULT_DATABASE_TIMEOUT_MS }),
  HOST: host({ default: '127.0.0.1' }),
  PORT: port({ default: 3000 }),
  PUBLIC_URL: url(),
  TRUSTED_PROXY_COUNT: defineCountSetting({
    default: undefined,
    requiredWhen: ({ HOST }) => !isLoopback(HOST ?? ''),
    desc: 'the number of reverse proxies, required when HOST is not a loopback address',
  }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
  AUTHORITY_API_KEY: defineSecretSetting(),
  PAYMENT_GATEWAY_URL: url(),
  PAYMENT_GATEWAY_API_KEY: defineSecretSetting(),
  PAYMENT_CALLBACK_SECRET: defineSecretSetting(),
  SMTP_URL: url(),
  MAIL_FROM: email(),
};
const EVIDENCE_SETTINGS = { EVIDENCE_URL: url(), EVIDENCE_API_KEY: defineSecretSetting() };

/** Returns the process's environment variables, completed from the `.env` file in the working directory. */
export function readEnvironment() {
  dotenv.config({ quiet: true });
  return process.env;
}

// Each loader prints the missing or invalid settings and exits the process.

export function loadDatabaseConfig(environment) {
  return { databaseUrl: cleanEnv(environment, DATABASE_SETTINGS).DATABASE_URL };
}

export function loadRecordConfig(environment) {
  const settings = cleanEnv(environment, RECORD_SETTINGS);
  return { databaseUrl: settings.DATABASE_URL, nationalIdHmacKey: settings.NATIONAL_ID_HMAC_KEY };
}

function loadEvidenceConfig(environment) {
  const settings = cleanEnv(environment, EVIDENCE_SETTINGS);
  return { url: settings.EVIDENCE_URL, apiKey: settings.EVIDENCE_API_KEY };
}

export function loadServerConfig(environment) {
  const settings = cleanEnv(environment, SERVER_SETTINGS);
  return {
    ...loadRecordConfig(environment),
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_MS,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL.replace(/\/$/, ''),
    // Only a proxy on this machine can reach a loopback HOST.
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT ?? 1,
    logLevel: settings.LOG_LEVEL,
    authorityApiKey: settings.AUTHORITY_API_KEY,
    paymentGateway: { url: settings.PAYMENT_GATEWAY_URL, apiKey: settings.PAYMENT_GATEWAY_API_KEY },
    paymentCallbackSecret: settings.PAYMENT_CALLBACK_SECRET,
    mailer: { smtpUrl: settings.SMTP_URL, from: { name: MAIL_SENDER_NAME, address: settings.MAIL_FROM } },
    evidence: environment.EVIDENCE_URL ? loadEvidenceConfig(environment) : null,
    isAllowedReturnUrl: (returnUrl) => returnUrl === APP_RETURN_URL,
    shouldValidateResponses: false,
  };
}
