import { randomInt } from 'node:crypto';
import axios from 'axios';
import { and, eq } from 'drizzle-orm';
import express from 'express';
import { computeHmac } from '../src/utils/crypto.js';
import { getTaipeiDate } from '../src/utils/time.js';
import { gatewayOrders } from './devDatabase.js';
import { renderPaymentPage } from './paymentPage.js';

const OUTCOMES = ['succeeded', 'cancelled', 'failed'];
const CALLBACK_TIMEOUT_MS = 3000;

function generateReceiptNo() {
  return `R${getTaipeiDate(new Date()).replaceAll('-', '')}${randomInt(100_000, 1_000_000)}`;
}

function serializeOrder({ orderId, status, amount, receiptNo }) {
  return { orderId, status, amount, receiptNo: receiptNo ?? undefined };
}

/** Returns a router that serves the gateway contract of docs/payments.md, and a payment page that moves no money. */
export function createFakePaymentGateway({ database, config, logger }) {
  async function findOrder(orderId) {
    const [order] = await database.select().from(gatewayOrders).where(eq(gatewayOrders.orderId, orderId));
    return order;
  }

  /** An order that already has an outcome keeps it. */
  async function closeOrder(orderId, status) {
    await database
      .update(gatewayOrders)
      .set({ status, receiptNo: status === 'succeeded' ? generateReceiptNo() : null })
      .where(and(eq(gatewayOrders.orderId, orderId), eq(gatewayOrders.status, 'processing')));
    return findOrder(orderId);
  }

  async function sendCallback(order) {
    const body = JSON.stringify(serializeOrder(order));
    const headers = {
      'Content-Type': 'application/json',
      'X-Signature': computeHmac(config.paymentCallbackSecret, body),
    };
    try {
      await axios.post(order.callbackUrl, body, { headers, timeout: CALLBACK_TIMEOUT_MS });
    } catch (error) {
      logger.warn({ orderId: order.orderId }, `payment callback failed: ${error.message}`);
    }
  }

  function requireApiKey(request, response, next) {
    if (request.get('Authorization') !== `Bearer ${config.paymentGateway.apiKey}`) {
      response.sendStatus(401);
      return;
    }
    next();
  }

  async function loadOrder(request, response, next) {
    request.order = await findOrder(request.params.orderId);
    if (!request.order) {
      response.sendStatus(404);
      return;
    }
    next();
  }

  async function createOrder(request, response) {
    const { orderId, amount, description, callbackUrl, returnUrl } = request.body;
    await database
      .insert(gatewayOrders)
      .values({ orderId, amount, description, callbackUrl, returnUrl, status: 'processing' })
      .onConflictDoNothing();
    response.json({ paymentUrl: `http://localhost:${config.port}${request.baseUrl}/pay/${orderId}` });
  }

  function getOrder(request, response) {
    response.json(serializeOrder(request.order));
  }

  async function cancelOrder(request, response) {
    response.json(serializeOrder(await closeOrder(request.order.orderId, 'cancelled')));
  }

  function getPaymentPage(request, response) {
    response.set('Cache-Control', 'no-store').send(renderPaymentPage(request.order));
  }

  async function submitPaymentPage(request, response) {
    const outcome = request.body?.outcome;
    if (!OUTCOMES.includes(outcome)) {
      response.status(400).json({ message: `outcome is "${outcome}"; expected one of ${OUTCOMES.join(', ')}` });
      return;
    }
    const order = await closeOrder(request.order.orderId, outcome);
    await sendCallback(order);
    response.redirect(303, order.returnUrl);
  }

  return express
    .Router()
    .post('/orders', requireApiKey, express.json(), createOrder)
    .get('/orders/:orderId', requireApiKey, loadOrder, getOrder)
    .post('/orders/:orderId/cancel', requireApiKey, loadOrder, cancelOrder)
    .get('/pay/:orderId', loadOrder, getPaymentPage)
    .post('/pay/:orderId', express.urlencoded(), loadOrder, submitPaymentPage);
}
