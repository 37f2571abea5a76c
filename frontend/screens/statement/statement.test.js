import { screen, waitFor } from '@testing-library/react-native';
import { parse as parseCsv } from 'papaparse';
import { payBills } from '../../tests/support/payments';
import { getRelativeDate, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, setServerFault } from '../../tests/support/renderApp';
import { enterText, pressButton, pressOption } from '../../tests/support/userActions';

let guest;
let ticket;

beforeEach(async () => {
  guest = await insertPerson();
  ticket = await insertTicket(guest, { ticketNo: `T${guest.userRef}`, offenceEn: '=1+1 <b>', issuedAt: '2026-07-02' });
  await payBills(guest, [ticket], { receiptNo: '0012345678' });
});

async function shareStatement(buttonName, shareFile) {
  await pressButton(buttonName);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return shareFile.mock.lastCall[0];
}

async function shareCsvRows() {
  const { fileSharer } = await renderApp({ guest, path: 'statement' });
  const { text } = await shareStatement('Share CSV', fileSharer.shareCsv);
  return parseCsv(text, { header: true, skipEmptyLines: true }).data;
}

it('opens a receipt from the history', async () => {
  await renderApp({ guest, path: 'tickets?tab=paid' });

  await pressButton(/^Statement/);
  await pressButton(/^=1\+1 <b>, NT\$900, \d/);

  expect(await screen.findByText('0012345678')).toBeOnTheScreen();
});

it('shares a CSV in which text stays text', async () => {
  await insertTicket(guest, { ...ticket, amount: 600 });

  expect(await shareCsvRows()).toEqual([
    {
      'Paid on': getRelativeDate(0),
      'Receipt number': '="0012345678"',
      Plate: 'BKR-2368',
      'Ticket or bill number': ticket.ticketNo,
      'Offence or fee': "'=1+1 <b>",
      'Offence date': '2026-07-02',
      Amount: '900',
      'Total refund': '300',
      Refunded: '0',
      'Refunded on': '',
    },
  ]);
});

it('shares the payments beyond the first page', async () => {
  for (let paymentCount = 1; paymentCount < 21; paymentCount += 1) {
    await payBills(guest, [await insertTicket(guest)]);
  }

  expect(await shareCsvRows()).toHaveLength(21);
});

it('shares a PDF of the chosen dates, in which text stays text', async () => {
  const { fileSharer } = await renderApp({ guest, path: 'statement' });
  await pressButton('Choose dates');
  await enterText('From', '115/07/01');
  await pressButton('Show payments');

  expect(await shareStatement('Share PDF', fileSharer.sharePdf)).toEqual({
    fileName: `Luban-statement-2026-07-01_${getRelativeDate(0)}.pdf`,
    html: expect.stringContaining('=1+1 &lt;b&gt;'),
  });
});

it('has nothing to share for a period without payments', async () => {
  await renderApp({ guest, path: 'statement' });

  await pressOption('Last year');

  expect(await screen.findByText('No payments in this period')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).not.toBeOnTheScreen();
});

it.each([
  ['2026/02/30', 'Enter a date such as 2026/07/01'],
  ['2999/01/01', 'The end date is before the start date'],
])('rejects the start date %s', async (fromText, expectedMessage) => {
  await renderApp({ guest, path: 'statement' });
  await pressButton('Choose dates');

  await enterText('From', fromText);
  await pressButton('Show payments');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shares nothing if the payments cannot be fetched', async () => {
  const { fileSharer } = await renderApp({ guest, path: 'statement' });
  await screen.findByRole('button', { name: 'Share PDF' });
  await setServerFault({ mode: 'fail' });

  await pressButton('Share PDF');

  expect(await screen.findByText(/couldn't share the statement/)).toBeOnTheScreen();
  expect(fileSharer.sharePdf).not.toHaveBeenCalled();
});
