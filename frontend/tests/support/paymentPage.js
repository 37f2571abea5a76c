import { create as createAxios } from 'axios';

const browserClient = createAxios({ maxRedirects: 0, validateStatus: (status) => status === 303 });

/** Submits the fake gateway's form. `outcome` is 'succeeded', 'cancelled' or 'failed'. */
export async function submitPaymentPage(paymentUrl, outcome) {
  await browserClient.post(paymentUrl, `outcome=${outcome}`);
}

/** Makes the user choose `outcome` whenever the app opens the payment page. */
export function setPaymentOutcome(device, outcome) {
  device.paymentBrowser.openPage.mockImplementation((paymentUrl) => submitPaymentPage(paymentUrl, outcome));
}
