import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { loadServerConfig } from '../src/config/settings.js';
import { createPaymentGateway } from '../src/gateways/paymentGateway.js';
import { createListeningServer, startServer } from '../src/startServer.js';
import { createDevEnvironment } from '../dev/devConfig.js';
import { clock } from './support/clock.js';
import { setUpOpenPayment } from './support/payments.js';
import { runScript, startScript } from './support/processes.js';
import { findFreePort } from './support/servers.js';
import { api, config, gatewayInterceptor, logger } from './support/testApp.js';

const environment = createDevEnvironment(config);

describe('the production config', () => {
  it("accepts only the app's return URL", () => {
    const returnUrls = [
      'luban://payment',
      'luban://payment.other',
      'exp://localhost/--/payment',
      'http://localhost/payment',
    ];

    expect(returnUrls.filter(loadServerConfig(environment).isAllowedReturnUrl)).toEqual(['luban://payment']);
  });

  it.each([undefined, 'localhost', '::1'])('trusts one proxy by default with the HOST %s', (host) => {
    expect(loadServerConfig({ ...environment, HOST: host }).trustedProxyCount).toBe(1);
  });
});

describe('the production app', () => {
  it('allows no browser origin', async () => {
    const response = await api.get('/health').set('Origin', 'http://localhost:8081');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('the production entry', () => {
  it('names every missing or empty setting and exits', async () => {
    const { exitCode, output } = await runScript('index.js', { environment: { AUTHORITY_API_KEY: '' } });

    expect(exitCode).toBe(1);
    expect(output.match(/[A-Z]+(_[A-Z]+)+/g)).toEqual(
      expect.arrayContaining([
        'DATABASE_URL',
        'PUBLIC_URL',
        'NATIONAL_ID_HMAC_KEY',
        'AUTHORITY_API_KEY',
        'PAYMENT_GATEWAY_URL',
        'PAYMENT_GATEWAY_API_KEY',
        'PAYMENT_CALLBACK_SECRET',
        'SMTP_URL',
        'MAIL_FROM',
      ]),
    );
  });

  it('requires TRUSTED_PROXY_COUNT when HOST is not a loopback address', async () => {
    const { output } = await runScript('index.js', { environment: { HOST: '0.0.0.0' } });

    expect(output).toMatch(/TRUSTED_PROXY_COUNT.*required when HOST is not a loopback address/);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const port = await findFreePort();
    const { child, result, waitForOutput } = startScript('index.js', { environment: { ...environment, PORT: port } });
    await waitForOutput('server started');
    await supertest(`http://127.0.0.1:${port}`).get('/health').expect(200, { status: 'ok' });

    child.kill('SIGTERM');

    expect(await result).toEqual({ exitCode: 0, output: expect.stringContaining('server stopped') });
  });
});

describe('shutdown', () => {
  it('lets a running request finish', async () => {
    const { client, payment } = await setUpOpenPayment();
    const httpServer = await createListeningServer({ host: '127.0.0.1', port: 0 });
    const paymentGateway = createPaymentGateway(config.paymentGateway);
    const server = startServer({ httpServer, paymentGateway, config, logger, clock });
    gatewayInterceptor.mockImplementationOnce((request, response, next) => {
      server.stop();
      next();
    });

    const response = await supertest(httpServer)
      .post(`/payments/${payment.id}/cancel`)
      .auth(client.token, { type: 'bearer' });

    expect(httpServer.listening).toBe(false);
    expect(response.body.status).toBe('cancelled');
    await server.stop();
  });
});
