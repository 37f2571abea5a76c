import { screen } from '@testing-library/react-native';
import { getRelativeDate, insertForeignResident, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, restartApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { pressButton, pressCheckbox, pressSegment, pressTab } from '../../tests/support/userActions';
import * as describeBill from '../shared/bills/describeBill';

let guest;

beforeEach(async () => {
  guest = await insertPerson();
});

describe('selection', () => {
  beforeEach(async () => {
    await insertTicket(guest, { offenceEn: 'Illegal parking', amount: 900 });
    await insertTicket(guest, { offenceEn: 'Speeding', amount: 1600 });
    await insertTicket(guest, { offenceEn: 'Running a red light', amount: 2700, isPayableOnline: false });
    await renderApp({ guest, path: 'tickets' });
    await screen.findByText('Speeding');
  });

  it('disables paying until a ticket is selected', () => {
    expect(screen.getByRole('button', { name: 'Select what to pay' })).toBeDisabled();
  });

  it('totals only the selected tickets', async () => {
    await pressCheckbox(/^Select Speeding/);

    expect(screen.getByRole('button', { name: 'Pay 1 · NT$1,600' })).toBeEnabled();
  });

  it('leaves a ticket that is not payable online out of "Select all"', async () => {
    await pressCheckbox('Select all');

    expect(screen.getByRole('button', { name: 'Pay 2 · NT$2,500' })).toBeEnabled();
  });

  it('re-renders no row but the selected one', async () => {
    const renderSpy = jest.spyOn(describeBill, 'getBillStatus');

    await pressCheckbox(/^Select Speeding/);

    expect(renderSpy.mock.calls.map(([bill]) => bill.offenceEn)).toEqual(['Speeding']);
  });
});

describe('a ticket', () => {
  it('is marked overdue after its due date', async () => {
    await insertTicket(guest, { dueDate: getRelativeDate(-1) });

    await renderApp({ guest, path: 'tickets' });

    expect(await screen.findByText(/^Overdue since/)).toBeOnTheScreen();
  });

  it('says what to do when it is not payable online', async () => {
    await insertTicket(guest, { offenceEn: 'Running a red light', isPayableOnline: false });
    await renderApp({ guest, path: 'tickets' });

    await pressButton(/^Running a red light/);

    expect(screen.getByText(/Take the ticket, your ID and your licence/)).toBeOnTheScreen();
  });

  it('appears in the history after a payment at a store', async () => {
    await insertTicket(guest, { paidAt: '2026-03-05T10:00:00+08:00', receiptNo: 'S1234' });
    await renderApp({ guest, path: 'tickets' });

    await pressSegment('History');

    expect(await screen.findByText('Paid 5 Mar 2026')).toBeOnTheScreen();
  });

  it('is read-only for a foreign national', async () => {
    const resident = await insertForeignResident();
    await insertTicket(resident);

    await renderApp({ guest: resident, path: 'tickets' });

    expect(await screen.findByRole('button', { name: 'How to pay' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('when the server fails', () => {
  beforeEach(async () => {
    await renderApp({ guest });
    await screen.findByText('Nothing to pay');
    await setServerFault({ mode: 'fail' });
    await pressTab('Tickets');
    await screen.findByText("We couldn't load your tickets");
  });

  it('shows an error without a code, not the empty state', () => {
    expect(screen.getByText('Something went wrong on our side. Please try again.')).toBeOnTheScreen();
    expect(screen.queryByText('No outstanding tickets')).toBeNull();
  });

  it('loads the list on retry', async () => {
    await setServerFault({ mode: 'none' });

    await pressButton('Try again');

    expect(await screen.findByText('No outstanding tickets')).toBeOnTheScreen();
  });
});

describe('the cached list', () => {
  let device;

  beforeEach(async () => {
    await insertTicket(guest, { offenceEn: 'Illegal parking' });
    device = await renderApp({ guest, path: 'tickets' });
    await screen.findByText('Illegal parking');
  });

  it('shows its fetch time offline', async () => {
    await setOnline(device, false);

    expect(screen.getByRole('alert', { name: /^You're offline, Last updated/ })).toBeOnTheScreen();
  });

  it('cannot be paid offline', async () => {
    await pressCheckbox('Select all');

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Connect to pay' })).toBeDisabled();
  });

  it('survives a restart while the server is down', async () => {
    await setServerFault({ mode: 'fail' });

    await restartApp(device, { path: 'tickets', elapsedMs: 60_000 });

    expect(await screen.findByText("We couldn't refresh this")).toBeOnTheScreen();
    expect(screen.getByText('Illegal parking')).toBeOnTheScreen();
  });
});
