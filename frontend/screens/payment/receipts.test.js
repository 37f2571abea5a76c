import { act, screen } from '@testing-library/react-native';
import { invalidatePersonalQueries } from '../../services/queryClient';
import { payBills } from '../../tests/support/payments';
import { getRelativeDate, insertFuelFee, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { pressButton } from '../../tests/support/userActions';

let guest;
let ticket;

beforeEach(async () => {
  guest = await insertPerson();
  ticket = await insertTicket(guest, { amount: 900, plate: 'BKR-2368', issuedAt: '2026-07-02 09:30' });
});

it('leads a receipt with its number, payer and total, and then has its items by plate', async () => {
  const otherTicket = await insertTicket(guest, { plate: 'AAA-0001', issuedAt: '2026-07-09 09:30' });
  const payment = await payBills(guest, [ticket, otherTicket], { receiptNo: 'R001' });

  await renderApp({ guest, path: `payments/${payment.id}` });

  const texts = await screen.findAllByText(/^(R001|Payer|Total|[A-Z]{3}-\d{4}|\d Jul 2026 · \w+)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'R001',
    'Payer',
    'Total',
    'AAA-0001',
    `9 Jul 2026 · ${otherTicket.ticketNo}`,
    'BKR-2368',
    `2 Jul 2026 · ${ticket.ticketNo}`,
  ]);
});

it('adds a payment from another phone to the history as soon as the unpaid list has refetched', async () => {
  await renderApp({ guest, path: 'tickets?tab=paid' });
  await screen.findByText('No payments yet');
  await payBills(guest, [ticket]);

  await act(() => invalidatePersonalQueries('bills', 'ticket', 'unpaid'));

  expect(await screen.findByRole('button', { name: /NT\$900, Paid/ })).toBeOnTheScreen();
});

describe('a ticket that is raised to 1,400 after its payment', () => {
  beforeEach(async () => {
    await payBills(guest, [ticket], { receiptNo: 'R001' });
    await insertTicket(guest, { ...ticket, amount: 1400 });
  });

  it('stays in the history', async () => {
    await renderApp({ guest, path: 'tickets?tab=paid' });

    expect(await screen.findByRole('button', { name: /NT\$900, NT\$500 left to pay/ })).toBeOnTheScreen();
  });

  it('opens its first receipt after the rest is paid', async () => {
    await payBills(guest, [{ ...ticket, amount: 500 }]);
    await renderApp({ guest, path: 'tickets?tab=paid' });

    await pressButton(/^Illegal parking/);
    await pressButton(/^Paid in Luban · NT\$900/);

    expect(await screen.findByText('R001')).toBeOnTheScreen();
  });
});

it('explains a partly paid fuel fee', async () => {
  const fuelFee = await insertFuelFee(guest, { amount: 4800 });
  await payBills(guest, [fuelFee]);
  await insertFuelFee(guest, { ...fuelFee, amount: 6180 });

  await renderApp({ guest, path: 'fuel-fees' });

  expect(await screen.findByText(/NT\$4,800 has been paid, so NT\$1,380 is left/)).toBeOnTheScreen();
});

it('reads a withdrawn ticket as withdrawn, with nothing to pay', async () => {
  await insertTicket(guest, { ...ticket, voidedAt: getRelativeDate(0) });

  await renderApp({ guest, path: `tickets/${ticket.ticketNo}` });

  expect(await screen.findByText('This ticket was withdrawn')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /pay/i })).not.toBeOnTheScreen();
});

it('keeps a withdrawn ticket in the history', async () => {
  await insertTicket(guest, { ...ticket, voidedAt: getRelativeDate(0) });

  await renderApp({ guest, path: 'tickets?tab=paid' });

  expect(await screen.findByRole('button', { name: /NT\$900, Withdrawn/ })).toBeOnTheScreen();
});

it('shows a reassigned ticket to its payer as it was', async () => {
  await payBills(guest, [ticket]);
  const newOwner = await insertPerson();
  await insertTicket(newOwner, { ...ticket, ownerRef: newOwner.userRef, plate: 'XYZ-9876' });

  await renderApp({ guest, path: `tickets/${ticket.ticketNo}` });

  expect(await screen.findByText('This ticket was transferred to someone else')).toBeOnTheScreen();
  expect(screen.getByText('BKR-2368')).toBeOnTheScreen();
});
