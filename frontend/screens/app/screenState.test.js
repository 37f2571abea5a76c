import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef, openScreen } from '../../navigation/navigationRef';
import { useScreenStateStore } from '../../stores/screenStateStore';
import { expireSession } from '../../stores/sessionStore';
import { getRelativeDate, insertFuelFee, insertPerson } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { enterText, pressButton, pressOption, pressSegment, submitGuestForm } from '../../tests/support/userActions';

async function openAsGuest(path) {
  const guest = await insertPerson();
  await renderApp({ guest, path });
  return guest;
}

async function signInAfterExpiry(person) {
  await act(expireSession);
  await submitGuestForm(person);
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).not.toBe('SignIn'));
}

describe('after a session expiry', () => {
  it.each([
    ['mileage-lookup', 'Plate', 'ABC-12'],
    ['mileage-lookup', 'Month of manufacture', '2018'],
    ['ticket-check', 'Ticket number', 'AB00'],
  ])('%s keeps the unsubmitted %s', async (path, label, text) => {
    const guest = await openAsGuest(path);
    await enterText(label, text);

    await signInAfterExpiry(guest);

    expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
  });

  it('the statement keeps its period', async () => {
    const guest = await openAsGuest('statement');
    await pressOption('Last year');

    await signInAfterExpiry(guest);

    expect(await screen.findByRole('radio', { name: 'Last year' })).toBeChecked();
  });

  it('the statement keeps a partly typed range', async () => {
    const guest = await openAsGuest('statement');
    await pressButton('Choose dates');
    await enterText('From', '202');

    await signInAfterExpiry(guest);

    expect(await screen.findByLabelText('From')).toHaveDisplayValue('202');
  });

  it('Fuel fees stays on History', async () => {
    const guest = await openAsGuest('fuel-fees');
    await insertFuelFee(guest, { amount: 4321, paidAt: getRelativeDate(0) });
    await pressSegment('History');

    await signInAfterExpiry(guest);

    expect(await screen.findByRole('button', { name: /4,321/ })).toBeOnTheScreen();
  });

  it("another person's sign-in erases what was typed", async () => {
    await openAsGuest('ticket-check');
    await enterText('Ticket number', 'AB00');

    await signInAfterExpiry(await insertPerson());

    expect(useScreenStateStore.getState()).toEqual({});
  });
});

it('opens a form empty on a new visit', async () => {
  await openAsGuest('ticket-check');
  await enterText('Ticket number', 'AB00');
  await act(() => navigationRef.goBack());

  await act(() => openScreen('TicketCheck'));

  expect(await screen.findByLabelText('Ticket number')).toHaveDisplayValue('');
});
