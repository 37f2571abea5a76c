import axios from 'axios';
import { paymentStatus } from '../db/schema/index.js';
import { createApiError } from '../utils/apiError.js';

/** @typedef {{ orderId: string, status: string, amount: number, receiptNo?: string | null }} Order */

// Well under the app's 15-second timeout, so that the app receives the 502.
const DEFAULT_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 64 * 1024;

function createGatewayError(reason, cause) {
  return createApiError(502, 'gateway_unavailable', `The payment gateway ${reason}`, { cause });
}

function isOrder(body, orderId) {
  return (
    body?.orderId === orderId &&
    paymentStatus.enumValues.includes(body.status) &&
    Number.isInteger(body.amount) &&
    body.amount >= 0 &&
    typeof (body.receiptNo ?? '') === 'string'
  );
}

function isWebUrl(value) {
  return typeof value === 'string' && ['https:', 'http:'].includes(URL.parse(value)?.protocol);
}

/** The client of the contract in docs/payments.md. Every failure is a 502 `gateway_unavailable`. */
export function createPaymentGateway({ url, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const httpClient = axios.create({
    baseURL: url,
    headers: { Authorization: `Bearer ${apiKey}` },
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
    validateStatus: (status) => (status >= 200 && status < 300) || status === 404,
  });

  async function sendRequest(method, path, body) {
    try {
      return await httpClient.request({ method, url: path, data: body, signal: AbortSignal.timeout(timeoutMs) });
    } catch (error) {
      throw createGatewayError(axios.isCancel(error) ? `timed out after ${timeoutMs} ms` : 'request failed', error);
    }
  }

  /** @returns {Promise<Order | null>} null if the gateway does not know `orderId`. */
  async function requestOrder(method, path, orderId) {
    const { status, data } = await sendRequest(method, path);
    if (status === 404) {
      return null;
    }
    if (!isOrder(data, orderId)) {
      throw createGatewayError(`returned a malformed order for orderId ${orderId}`);
    }
    return data;
  }

  return {
    async createOrder(order) {
      const { data } = await sendRequest('POST', '/orders', order);
      if (!isWebUrl(data?.paymentUrl)) {
        throw createGatewayError(`returned no valid paymentUrl for orderId ${order.orderId}`);
      }
      return { paymentUrl: data.paymentUrl };
    },
    findOrder: (orderId) => requestOrder('GET', `/orders/${orderId}`, orderId),
    cancelOrder: (orderId) => requestOrder('POST', `/orders/${orderId}/cancel`, orderId),
  };
}
