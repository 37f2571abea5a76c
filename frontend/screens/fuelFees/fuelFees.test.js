import { screen } from '@testing-library/react-native';
import { setPaymentOutcome } from '../../tests/support/paymentPage';
import { getRelativeDate, insertFuelFee, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { enterText, pressButton, pressCheckbox, pressSegment, submitGuestForm } from '../../tests/support/userActions';

async function renderFuelFees(...feeFieldSets) {
  const guest = await insertPerson();
  const fuelFees = await Promise.all(feeFieldSets.map((fields) => insertFuelFee(guest, fields)));
  return { guest, fuelFees, device: await renderApp({ guest, path: 'fuel-fees' }) };
}

describe('fuel fees', () => {
  it('groups the unpaid fees by vehicle, earliest first', async () => {
    await renderFuelFees(
      { plate: 'KLA-1021', quarter: 1, dueDate: getRelativeDate(10) },
      { plate: 'BKR-2368', dueDate: getRelativeDate(20) },
      { plate: 'KLA-1021', quarter: 2, dueDate: getRelativeDate(30) },
    );

    const texts = await screen.findAllByText(/^(Fuel fee 2026|[A-Z]{3}-\d{4})/);

    expect(texts.map((text) => text.props.children)).toEqual([
      'KLA-1021',
      'Fuel fee 2026 Q1',
      'Fuel fee 2026 Q2',
      'BKR-2368',
      'Fuel fee 2026',
    ]);
  });

  it('leaves a deselected fee out of the total', async () => {
    await renderFuelFees({ year: 2025, amount: 450 }, { year: 2026, amount: 6180 });

    await pressCheckbox('Select Fuel fee 2025, NT$450');

    expect(screen.getByRole('button', { name: 'Pay 1 · NT$6,180' })).toBeEnabled();
  });

  it('opens the receipt of a paid fee from the history', async () => {
    const { device } = await renderFuelFees({ amount: 6180 });
    setPaymentOutcome(device, 'succeeded');
    await pressButton('Pay 1 · NT$6,180');
    await pressButton('Done');

    await pressButton('Fuel fees');
    await pressSegment('History');
    await pressButton(/^Fuel fee 2026, NT\$6,180, Paid/);
    await pressButton(/^Paid in Luban/);

    expect(await screen.findByRole('button', { name: 'Share receipt' })).toBeOnTheScreen();
  });

  it('pays a fee together with a ticket from Home', async () => {
    const guest = await insertPerson();
    await insertTicket(guest, { amount: 900 });
    await insertFuelFee(guest, { amount: 6180 });
    setPaymentOutcome(await renderApp({ guest }), 'succeeded');

    await pressButton('Pay now');
    await pressButton('Pay 2 · NT$7,080');
    await pressButton('Done');
    await pressButton('Fuel fees');

    expect(await screen.findByText('No fuel fees to pay')).toBeOnTheScreen();
  });

  it('shows the receipt number of a fee that was paid elsewhere', async () => {
    await renderFuelFees({ paidAt: '2026-07-10', receiptNo: 'S42' });

    await pressSegment('History');
    await pressButton(/^Fuel fee 2026/);

    expect(await screen.findByLabelText(/^Paid elsewhere, .+, Receipt number, S 4 2$/)).toBeOnTheScreen();
  });
});

describe('the e-slip', () => {
  async function openEslipForm() {
    const context = await renderFuelFees({ amount: 6180 });
    await pressButton('Request e-slip');
    return context;
  }

  async function submitEmail(email) {
    await enterText('Email address', email);
    await pressButton(/^(Send the e-slip|Try again)$/);
  }

  it.each(['driver@example.com', ' ｄｒｉｖｅｒ＠example。com '])(
    'is sent to the address typed as "%s"',
    async (email) => {
      await openEslipForm();

      await submitEmail(email);

      expect(await screen.findByText(/^We sent it to driver@example\.com\./)).toBeOnTheScreen();
    },
  );

  it.each([
    ['', 'Enter your email address'],
    ['driver@example', "That email address isn't valid. Please check it."],
    ['driver.@example.com', "That email address isn't valid. Please check it."],
  ])('shows an inline error for the address "%s"', async (email, expectedMessage) => {
    await openEslipForm();

    await submitEmail(email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the address after a mail failure', async () => {
    await openEslipForm();

    await submitEmail('driver@example.invalid');

    expect(await screen.findByText(/^We couldn't send the email/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('driver@example.invalid');
  });

  it('does not blame the address for a mail outage', async () => {
    await openEslipForm();

    await submitEmail('driver@outage.test');

    expect(await screen.findByText(/^Our email service isn't working/)).toBeOnTheScreen();
  });

  it('keeps the address across a session expiry', async () => {
    const { guest } = await openEslipForm();
    await setServerFault({ mode: 'refuse' });
    await submitEmail('driver@example.com');

    await submitGuestForm(guest);

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('driver@example.com');
  });

  it('is sent on a retry after a mail failure', async () => {
    await openEslipForm();
    await submitEmail('driver@example.invalid');
    await screen.findByRole('button', { name: 'Try again' });

    await submitEmail('driver@example.com');

    expect(await screen.findByText('E-slip sent')).toBeOnTheScreen();
  });

  it('says that nothing is due if the fee was paid in the meantime', async () => {
    const { guest, fuelFees } = await openEslipForm();
    await insertFuelFee(guest, { ...fuelFees[0], paidAt: '2026-07-10' });

    await submitEmail('driver@example.com');

    expect(await screen.findByText('No fuel fees to pay')).toBeOnTheScreen();
  });

  it('cannot be sent offline', async () => {
    const { device } = await openEslipForm();

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Connect to send' })).toBeDisabled();
  });
});
