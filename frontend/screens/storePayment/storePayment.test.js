import { screen, waitFor } from '@testing-library/react-native';
import { BitArray, Code39Reader } from '@zxing/library';
import { getRelativeDate, insertFuelFee, insertPerson, insertTicket } from '../../tests/support/records';
import {
  advanceDeviceTime,
  renderApp,
  restartApp,
  setForeground,
  setOnline,
  setServerFault,
} from '../../tests/support/renderApp';
import { pressButton, submitGuestForm } from '../../tests/support/userActions';

const BARCODES = { barcode1: '160202K6A', barcode2: '0000123456789012', barcode3: 'A-Z. $/+%006180' };
const HOUR_MS = 60 * 60 * 1000;

let guest;
let ticket;
let device;

/** Scans the path that was drawn, with one pixel for each unit of its viewBox. */
function decodeBarcode(element) {
  const [svg] = element.queryAll(({ props }) => props.vbWidth);
  const [path] = element.queryAll(({ props }) => props.d);
  const pixels = new BitArray(svg.props.vbWidth);
  for (const [, x, width] of path.props.d.matchAll(/M(\d+) 0h(\d+)/g)) {
    pixels.setRange(Number(x), Number(x) + Number(width));
  }
  return new Code39Reader().decodeRow(0, pixels).getText();
}

const scanBarcodes = async () => (await screen.findAllByLabelText(/^Barcode \d/)).map(decodeBarcode);

beforeEach(async () => {
  guest = await insertPerson();
});

it("shows a fuel fee's barcodes", async () => {
  await insertFuelFee(guest, BARCODES);
  await renderApp({ guest, path: 'fuel-fees' });

  await pressButton(/^Pay at a store/);

  expect(await scanBarcodes()).toEqual(Object.values(BARCODES));
});

describe("a ticket's barcodes", () => {
  beforeEach(async () => {
    ticket = await insertTicket(guest, { ...BARCODES, dueDate: getRelativeDate(0) });
    device = await renderApp({ guest, path: `tickets/${ticket.ticketNo}` });
    await pressButton('Store');
  });

  it('show after a restart without the server', async () => {
    await setServerFault({ mode: 'fail' });
    await restartApp(device, { path: `tickets/${ticket.ticketNo}` });
    await setOnline(device, false);

    await pressButton('Store');

    expect(await scanBarcodes()).toEqual(Object.values(BARCODES));
  });

  it('are not offered from the cache once the list has another amount', async () => {
    await insertTicket(guest, { ...ticket, amount: 1400 });
    await restartApp(device, { path: 'tickets' });
    await screen.findByText('NT$1,400');
    await setServerFault({ mode: 'fail' });

    await pressButton(/^Illegal parking/);

    await screen.findByText('Ticket number');
    expect(screen.queryByRole('button', { name: 'Store' })).toBeNull();
  });

  it('disappear offline after the due date', async () => {
    await advanceDeviceTime(24 * HOUR_MS);

    await setOnline(device, false);

    await screen.findByText('These barcodes are no longer valid');
    expect(screen.queryByLabelText(/^Barcode \d/)).toBeNull();
  });

  it('have full brightness only while the app is in the foreground', async () => {
    await waitFor(() => expect(device.brightness.isMaximized).toBe(true));

    await setForeground(false);

    await waitFor(() => expect(device.brightness.isMaximized).toBe(false));
  });
});

describe('"I have paid"', () => {
  beforeEach(async () => {
    ticket = await insertTicket(guest, { ...BARCODES, amount: 900 });
    await insertTicket(guest, { amount: 1600 });
    device = await renderApp({ guest, path: `tickets/${ticket.ticketNo}` });
    await pressButton('Store');
    await pressButton('I have paid');
  });

  it('shows in the list', async () => {
    await restartApp(device, { path: 'tickets' });

    expect(await screen.findByRole('button', { name: /NT\$900.*Marked as paid/ })).toBeOnTheScreen();
  });

  it.each([
    [119, 'Pay 1 · NT$1,600'],
    [121, 'Pay 2 · NT$2,500'],
  ])('after %i hours leaves Checkout at "%s"', async (hourCount, expectedLabel) => {
    await restartApp(device, { path: 'checkout', elapsedMs: hourCount * HOUR_MS });

    await submitGuestForm(guest);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await pressButton("I haven't paid yet");

    expect(await scanBarcodes()).toHaveLength(3);
  });
});
