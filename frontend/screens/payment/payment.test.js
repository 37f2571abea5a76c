import { act, screen, waitFor } from '@testing-library/react-native';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api';
import * as paymentService from '../../services/paymentService';
import { hideToast } from '../../stores/toastStore';
import { setPaymentOutcome, submitPaymentPage } from '../../tests/support/paymentPage';
import { openPayment, payBills } from '../../tests/support/payments';
import { getRelativeDate, insertFuelFee, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, restartApp, setServerFault } from '../../tests/support/renderApp';
import { pressButton, submitGuestForm } from '../../tests/support/userActions';

let guest;
let ticket;

beforeEach(async () => {
  guest = await insertPerson();
  ticket = await insertTicket(guest, { offenceEn: 'Parking <b>here</b>', amount: 900 });
});

const getPaymentUrl = (device) => device.paymentBrowser.openPage.mock.lastCall[0];

/** Without an `outcome`, the user closes the payment page. */
async function payTicket(outcome) {
  const device = await renderApp({ guest, path: 'checkout' });
  if (outcome) {
    setPaymentOutcome(device, outcome);
  }
  await pressButton('Pay 1 · NT$900');
  return device;
}

/** Starts a payment whose page stays open until `closePage` is called. */
async function openPaymentPage() {
  const device = await renderApp({ guest, path: 'checkout' });
  let closePage;
  device.paymentBrowser.openPage.mockReturnValue(new Promise((resolve) => (closePage = resolve)));
  await pressButton('Pay 1 · NT$900');
  await screen.findByText('Finish on the payment page');
  return { device, closePage };
}

it('reaches the payment page in two taps from Home, with tickets and fuel fees selected', async () => {
  await insertFuelFee(guest, { amount: 6180 });
  const device = await renderApp({ guest });

  await pressButton('Pay now');
  await pressButton('Pay 2 · NT$7,080');

  await waitFor(() => expect(device.paymentBrowser.openPage).toHaveBeenCalledTimes(1));
});

it('shows the new total when the amount has changed', async () => {
  await renderApp({ guest, path: 'checkout' });
  await screen.findByRole('button', { name: 'Pay 1 · NT$900' });
  await insertTicket(guest, { ...ticket, amount: 1200 });

  await pressButton('Pay 1 · NT$900');

  expect(await screen.findByText(/The amount has changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay 1 · NT$1,200' })).toBeEnabled();
});

it('makes the ticket payable again after a failure', async () => {
  await payTicket('failed');

  await pressButton('Go back and try again');

  expect(await screen.findByRole('button', { name: 'Pay 1 · NT$900' })).toBeEnabled();
});

it('explains the refund when the gateway has charged the wrong amount', async () => {
  const payment = await payBills(guest, [ticket], { amount: 9000 });

  await renderApp({ guest, path: `payments/${payment.id}` });

  expect(await screen.findByText('NT$9,000 will be refunded')).toBeOnTheScreen();
});

it('opens the payment page although the reply to Pay was lost', async () => {
  const device = await renderApp({ guest, path: 'checkout' });
  await setServerFault({ mode: 'drop', method: 'POST' });

  await pressButton('Pay 1 · NT$900');

  await waitFor(() => expect(device.paymentBrowser.openPage).toHaveBeenCalledTimes(1));
});

it('says that nothing was charged while the gateway has no payment page', async () => {
  const payment = await openPayment(guest, [ticket]);
  jest.spyOn(paymentService, 'getPayment').mockResolvedValue({ ...payment, paymentUrl: null });

  await renderApp({ guest, path: `payments/${payment.id}` });

  expect(await screen.findByText("The payment page didn't open")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel payment' })).toBeEnabled();
});

it('offers what is left of a payment whose ticket was withdrawn', async () => {
  const payment = await openPayment(guest, [ticket, await insertFuelFee(guest, { amount: 6180 })]);
  await insertTicket(guest, { ...ticket, voidedAt: getRelativeDate(0) });
  setPaymentOutcome(await renderApp({ guest, path: `payments/${payment.id}` }), 'succeeded');

  await pressButton('Pay 1 · NT$6,180');

  expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
});

it('says so when the payment page cannot be opened', async () => {
  const device = await renderApp({ guest, path: 'checkout' });
  device.paymentBrowser.openPage.mockRejectedValue(new Error('No browser is installed'));

  await pressButton('Pay 1 · NT$900');

  expect(await screen.findByText('No app on this phone can open that')).toBeOnTheScreen();
});

describe('a succeeded payment', () => {
  let device;

  beforeEach(async () => {
    device = await payTicket('succeeded');
    await screen.findByText('Payment complete');
  });

  it('gives haptic feedback once', () => {
    expect(device.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  it("shares a PDF in which the record's text stays text", async () => {
    await pressButton('Share receipt');

    await waitFor(() =>
      expect(device.fileSharer.sharePdf).toHaveBeenCalledWith({
        fileName: expect.stringMatching(/^Luban-R\d+\.pdf$/),
        html: expect.stringContaining('Parking &lt;b&gt;here&lt;/b&gt;'),
      }),
    );
  });
});

describe('a page that was closed without an outcome', () => {
  let device;

  beforeEach(async () => {
    device = await payTicket();
    await screen.findByText('Still confirming your payment');
  });

  it('can be continued', async () => {
    setPaymentOutcome(device, 'succeeded');

    await pressButton('Continue paying');

    expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
  });

  it('is not reopened once its ticket was paid elsewhere', async () => {
    await insertTicket(guest, { ...ticket, paidAt: getRelativeDate(0) });

    await pressButton('Continue paying');

    expect(await screen.findByText('Already paid')).toBeOnTheScreen();
    expect(device.paymentBrowser.openPage).toHaveBeenCalledTimes(1);
  });

  it('can be cancelled', async () => {
    await pressButton('Cancel payment');

    expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
  });

  it('keeps no error on screen after a cancellation has failed', async () => {
    jest.spyOn(api, 'post').mockRejectedValueOnce({ code: 'gateway_unavailable' });
    await pressButton('Cancel payment');
    await screen.findByText(i18n.t('errors.gateway_unavailable'));

    await act(hideToast);

    await waitFor(() => expect(screen.queryByText(i18n.t('errors.gateway_unavailable'))).not.toBeOnTheScreen());
  });

  it('shows a late success with no user action', async () => {
    await submitPaymentPage(getPaymentUrl(device), 'succeeded');

    expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
  });

  it('can be resumed from its ticket on another phone', async () => {
    await screen.unmount();
    await renderApp({ guest, path: 'tickets' });

    await pressButton(/Confirming payment/);

    expect(await screen.findByRole('button', { name: 'Continue paying' })).toBeEnabled();
  });
});

describe('recovery', () => {
  it('shows the outcome after the app was killed on the payment page', async () => {
    const { device } = await openPaymentPage();
    await submitPaymentPage(getPaymentUrl(device), 'succeeded');

    await restartApp(device, { path: 'payment' });

    expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
  });

  it('shows the outcome after the session ended on the payment page', async () => {
    const { device, closePage } = await openPaymentPage();
    await setServerFault({ mode: 'refuse' });
    await submitPaymentPage(getPaymentUrl(device), 'succeeded');
    closePage();

    await submitGuestForm(guest);

    expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
  });
});
