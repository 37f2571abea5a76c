import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { getSessionToken, useSessionStore } from '../stores/sessionStore';
import { insertForeignResident, insertPerson, insertTicket } from '../tests/support/records';
import {
  advanceDeviceTime,
  killApp,
  readAsyncStorage,
  renderApp,
  restartApp,
  setForeground,
  setServerFault,
} from '../tests/support/renderApp';
import { pressButton, pressTab, submitGuestForm } from '../tests/support/userActions';
import { navigationRef, openScreen } from './navigationRef';

const MINUTE_MS = 60 * 1000;

async function renderTicketList() {
  const guest = await insertPerson();
  const ticket = await insertTicket(guest, { offenceEn: 'Illegal parking' });
  const device = await renderApp({ guest, path: 'tickets' });
  await screen.findByText('Illegal parking');
  return { guest, ticket, device };
}

async function returnFromBackground(elapsedMs) {
  await setForeground(false);
  await advanceDeviceTime(elapsedMs);
  await setForeground(true);
}

it('keeps a deep link through sign-in', async () => {
  const person = await insertPerson();
  const { ticketNo } = await insertTicket(person);
  await renderApp({ path: `tickets/${ticketNo}` });

  await submitGuestForm(person);

  expect(await screen.findByText(ticketNo)).toBeOnTheScreen();
});

it('shows a prompt when Sign in is closed on a protected screen', async () => {
  await renderApp({ path: 'tickets' });

  await pressButton('Close');

  expect(await screen.findByText('Sign in to see this')).toBeOnTheScreen();
});

it('returns to the same screen after a 401', async () => {
  const guest = await insertPerson();
  await renderApp({ guest });
  await screen.findByText('Nothing to pay');
  await setServerFault({ mode: 'refuse' });

  await pressTab('Tickets');
  await submitGuestForm(guest);

  expect(await screen.findByText('No outstanding tickets')).toBeOnTheScreen();
});

it('hides the tickets and opens Sign in after 30 idle minutes', async () => {
  await renderTicketList();

  await returnFromBackground(30 * MINUTE_MS);

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(screen.queryByText('Illegal parking', { includeHiddenElements: true })).toBeNull();
});

it('extends the session when the user is active without loading data', async () => {
  await renderTicketList();
  await returnFromBackground(29 * MINUTE_MS);

  await pressTab('Offices');

  await waitFor(() => expect(useSessionStore.getState().expiresAtMs).toBeGreaterThan(Date.now() + 25 * MINUTE_MS));
});

it('writes no personal query to the phone during sign-out', async () => {
  const { ticket, device } = await renderTicketList();
  await pressTab('Home');
  await screen.findByText('Total due');
  await restartApp(device, { path: 'settings' });
  await pressButton('Sign out');
  AsyncStorage.multiSet.mockClear();

  await pressButton('Yes, sign out');
  await screen.findByText('Signed out');

  expect(JSON.stringify(AsyncStorage.multiSet.mock.calls)).not.toMatch(new RegExp(`amountDue|${ticket.ticketNo}`));
});

it('keeps the session across a restart', async () => {
  const { device } = await renderTicketList();

  await restartApp(device, { path: 'tickets' });

  expect(await screen.findByText('Illegal parking')).toBeOnTheScreen();
});

it('starts signed out when the stored session has expired', async () => {
  const { device } = await renderTicketList();

  await restartApp(device, { elapsedMs: 31 * MINUTE_MS });

  expect(await screen.findByRole('button', { name: 'Sign in to check' })).toBeOnTheScreen();
});

it("erases one person's cache when another signs in", async () => {
  const nextPerson = await insertPerson();
  const { ticket } = await renderTicketList();
  await returnFromBackground(30 * MINUTE_MS);

  await submitGuestForm(nextPerson);

  await screen.findByText('Nothing to pay');
  expect(await readAsyncStorage()).not.toContain(ticket.ticketNo);
});

it("starts another person at Home, with none of the last person's screens behind it", async () => {
  await renderTicketList();
  await act(() => openScreen('Points'));
  await returnFromBackground(30 * MINUTE_MS);

  await submitGuestForm(await insertPerson());

  await screen.findByText('Nothing to pay');
  expect([navigationRef.getCurrentRoute().name, navigationRef.canGoBack()]).toEqual(['Home', false]);
});

it('restores the session only once a launch in the background reaches the foreground', async () => {
  const { device } = await renderTicketList();
  await killApp();
  const getItem = jest.spyOn(device.tokenStorage, 'getItem').mockRejectedValue(new Error('The phone is locked'));
  const { currentState } = AppState;
  AppState.currentState = 'background';
  AppState.addEventListener.mockClear();
  await render(<App apiUrl={process.env.TEST_API_URL} device={device} />);

  getItem.mockRestore();
  AppState.currentState = currentState;
  await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Illegal parking')).toBeOnTheScreen();
});

it('caches the tickets without the ID number or the token', async () => {
  const { guest, ticket, device } = await renderTicketList();
  await restartApp(device);

  const storedText = await readAsyncStorage();

  expect(storedText).toContain(ticket.ticketNo);
  expect(storedText).not.toContain(guest.nationalId);
  expect(storedText).not.toContain(getSessionToken());
});

it('shows the restriction notice to a foreign national who opens Checkout', async () => {
  await renderApp({ guest: await insertForeignResident(), path: 'checkout' });

  expect(await screen.findByText('Some services are on the website')).toBeOnTheScreen();
});
