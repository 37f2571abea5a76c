import { screen } from '@testing-library/react-native';
import { payBills, payRefunds, reportCharge } from '../../tests/support/payments';
import { getRelativeDate, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { pressButton } from '../../tests/support/userActions';

let guest;
let ticket;

beforeEach(async () => {
  guest = await insertPerson();
  ticket = await insertTicket(guest, { amount: 900 });
});

const withdrawTicket = () => insertTicket(guest, { ...ticket, voidedAt: getRelativeDate(0) });

it('leads from a notice on Home to how a refund will be paid', async () => {
  await payBills(guest, [ticket]);
  await withdrawTicket();
  await renderApp({ guest });

  await pressButton(/^NT\$900 will be refunded/);

  expect(await screen.findByText(/goes back to the card or account you paid with/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/NT\$900, NT\$900 refund due$/)).toBeOnTheScreen();
});

it('says on the ticket when a refund was paid', async () => {
  const payment = await payBills(guest, [ticket]);
  await withdrawTicket();
  await payRefunds(payment, '2026-07-02');

  await renderApp({ guest, path: `tickets/${ticket.ticketNo}` });

  expect(await screen.findByText('Refunded on 2 Jul 2026')).toBeOnTheScreen();
  expect(screen.queryByText(/will be refunded/)).not.toBeOnTheScreen();
});

it('explains a second charge on the receipt', async () => {
  await reportCharge(await payBills(guest, [ticket]));
  await renderApp({ guest });

  await pressButton(/^NT\$900 will be refunded/);

  expect(await screen.findByText(/charged another NT\$900/)).toBeOnTheScreen();
});

describe('a charge of the wrong amount', () => {
  let payment;

  beforeEach(async () => {
    payment = await payBills(guest, [ticket], { amount: 9000 });
  });

  it('has a notice on Home', async () => {
    await renderApp({ guest });

    await pressButton(/^NT\$9,000 will be refunded/);

    expect(await screen.findByText(/charged NT\$9,000 instead of NT\$900/)).toBeOnTheScreen();
  });

  it('stays in the statement once it is refunded', async () => {
    await payRefunds(payment, '2026-07-02');
    await renderApp({ guest, path: 'statement' });

    await pressButton(/^Charged in error, NT\$9,000/);

    expect(await screen.findByText('Refunded on 2 Jul 2026')).toBeOnTheScreen();
  });
});
