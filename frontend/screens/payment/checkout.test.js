import { act, screen } from '@testing-library/react-native';
import { openScreen } from '../../navigation/navigationRef';
import { invalidatePersonalQueries } from '../../services/queryClient';
import { expireSession } from '../../stores/sessionStore';
import { setPaidAtStore } from '../../stores/storePaymentStore';
import { getRelativeDate, insertFuelFee, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { pressButton, pressCheckbox, submitGuestForm } from '../../tests/support/userActions';

const findPayButton = () => screen.findByRole('button', { name: /^Pay \d/ });
const refetchBills = () => act(() => invalidatePersonalQueries('bills'));

let guest;
let parkingTicket;

beforeEach(async () => {
  guest = await insertPerson();
  parkingTicket = await insertTicket(guest, { offenceEn: 'Illegal parking', amount: 900 });
  await insertFuelFee(guest, { amount: 6000 });
});

describe('the selection', () => {
  beforeEach(async () => {
    await renderApp({ guest, path: 'checkout' });
    await screen.findByRole('button', { name: 'Pay 2 · NT$6,900' });
  });

  it('survives an expired session', async () => {
    await pressCheckbox(/^Select Fuel fee/);

    await act(expireSession);
    await submitGuestForm(guest);

    expect(await findPayButton()).toHaveAccessibleName('Pay 1 · NT$900');
  });

  it('does not gain a ticket that arrives later', async () => {
    await insertTicket(guest, { offenceEn: 'Speeding' });

    await refetchBills();

    expect(await screen.findByRole('checkbox', { name: /^Select Speeding/ })).not.toBeChecked();
  });

  it('does not gain a ticket that arrives while the session is expired', async () => {
    await act(expireSession);
    await insertTicket(guest, { offenceEn: 'Speeding' });

    await submitGuestForm(guest);

    expect(await screen.findByRole('checkbox', { name: /^Select Speeding/ })).not.toBeChecked();
  });

  it('does not regain a ticket that was withdrawn and reinstated', async () => {
    await insertTicket(guest, { ...parkingTicket, voidedAt: getRelativeDate(0) });
    await refetchBills();
    await screen.findByRole('button', { name: 'Pay 1 · NT$6,000' });
    await insertTicket(guest, { ...parkingTicket, voidedAt: null });

    await refetchBills();

    expect(await screen.findByRole('checkbox', { name: /^Select Illegal parking/ })).not.toBeChecked();
  });

  it('loses a ticket that is marked as paid at a store', async () => {
    await act(() => setPaidAtStore(parkingTicket, true));

    expect(await findPayButton()).toHaveAccessibleName('Pay 1 · NT$6,000');
  });

  it('keeps a marked ticket that the user selects again', async () => {
    await act(() => setPaidAtStore(parkingTicket, true));
    await pressCheckbox(/^Select Illegal parking/);

    await act(expireSession);
    await submitGuestForm(guest);

    expect(await findPayButton()).toHaveAccessibleName('Pay 2 · NT$6,900');
  });

  it('starts from the current bills at the next visit, not from the cached ones', async () => {
    await act(() => openScreen('Home'));
    await insertTicket(guest, { amount: 100 });
    await refetchBills();

    await pressButton('Pay now');

    expect(await screen.findByRole('button', { name: 'Pay 3 · NT$7,000' })).toBeEnabled();
  });
});

it('says how much must be handled at a counter', async () => {
  await insertTicket(guest, { amount: 2700, isPayableOnline: false });

  await renderApp({ guest, path: 'checkout' });

  expect(await screen.findByText('Pay NT$2,700 in person')).toBeOnTheScreen();
});

it('selects only the overdue fuel fee from its notice', async () => {
  await insertFuelFee(guest, { year: 2025, amount: 450, dueDate: getRelativeDate(-5) });
  await renderApp({ guest });

  await pressButton(/fuel fee.* overdue/i);

  expect(await findPayButton()).toHaveAccessibleName('Pay 1 · NT$450');
});
