import { screen } from '@testing-library/react-native';
import { generateKey, insertPerson, insertTicket, insertTickets } from '../../tests/support/records';
import { renderApp, setServerFault } from '../../tests/support/renderApp';
import { enterText, pressButton } from '../../tests/support/userActions';

const STORE_PAYMENT = { paidAt: '2026-03-05T10:00:00+08:00', issuedAt: '2026-02-20T10:00:00+08:00' };

let guest;
let ticketNo;

beforeEach(async () => {
  guest = await insertPerson();
  ticketNo = `A0${generateKey().slice(2)}`;
});

async function checkText(text) {
  await pressButton('Is this ticket real?');
  await enterText('Ticket number', text);
  await pressButton('Check');
}

it('finds an unpaid ticket in a pasted text message', async () => {
  await insertTicket(guest, { ticketNo });
  await renderApp({ guest, path: 'tickets' });

  await checkText(`您有一筆交通罰單(單號${ticketNo})逾期未繳，請至 https://mvdis.example/pay 處理`);

  expect(await screen.findByText('This ticket is on your record')).toBeOnTheScreen();
});

it('finds a paid ticket by its number in lower case', async () => {
  await insertTicket(guest, { ticketNo, ...STORE_PAYMENT });
  await renderApp({ guest, path: 'tickets' });

  await checkText(ticketNo.toLowerCase());

  expect(await screen.findByText('Paid 5 Mar 2026')).toBeOnTheScreen();
});

it('finds a ticket whose stored number has lower case and a hyphen', async () => {
  await insertTicket(guest, { ticketNo: ticketNo.replace('A0', 'a0-'), ...STORE_PAYMENT });
  await renderApp({ guest, path: 'tickets' });

  await checkText(ticketNo);

  expect(await screen.findByText('Paid 5 Mar 2026')).toBeOnTheScreen();
});

it('finds a paid ticket from the search of the unpaid list', async () => {
  await insertTickets(guest, [{ ticketNo, ...STORE_PAYMENT }, ...Array(6).fill({})]);
  await renderApp({ guest, path: 'tickets' });

  await enterText('Number, plate or place', ticketNo);

  expect(await screen.findByText('Paid 5 Mar 2026')).toBeOnTheScreen();
});

it("says that another person's ticket is not on record, and how to tell a scam", async () => {
  await insertTicket(await insertPerson(), { ticketNo });
  await renderApp({ guest, path: 'tickets' });

  await checkText(ticketNo);

  expect(await screen.findByText(`${ticketNo} is not on your record yet`)).toBeOnTheScreen();
  expect(screen.getByText('Real texts come from 111')).toBeOnTheScreen();
});

it('says that a message has no ticket number', async () => {
  await renderApp({ guest, path: 'tickets' });

  await checkText('您有一筆交通罰單逾期未繳，請至 https://mvdis.example/pay 處理');

  expect(await screen.findByText(/^We can't find a ticket number in this/)).toBeOnTheScreen();
});

it('does not report a failed check as a ticket that is not on record', async () => {
  await renderApp({ guest, path: 'tickets' });
  await setServerFault({ mode: 'fail', path: `/tickets/${ticketNo}` });

  await checkText(ticketNo);

  expect(await screen.findByText("We couldn't check this number")).toBeOnTheScreen();
});
