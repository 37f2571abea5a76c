import { screen, waitFor } from '@testing-library/react-native';
import { getSessionToken } from '../../stores/sessionStore';
import { authorityClient, insertPerson, insertTicket } from '../../tests/support/records';
import { readAsyncStorage, renderApp, restartApp } from '../../tests/support/renderApp';
import { pressButton, pressOption } from '../../tests/support/userActions';

it('keeps the chosen language across a restart', async () => {
  const device = await renderApp({ path: 'settings', locale: 'en' });
  await pressOption('繁體中文');

  await restartApp(device, { locale: 'en' });

  expect(await screen.findByRole('button', { name: '登入查詢' })).toBeOnTheScreen();
});

it('ends the session on the server at sign-out', async () => {
  await renderApp({ guest: await insertPerson(), path: 'settings' });
  const requestConfig = { headers: { Authorization: `Bearer ${getSessionToken()}` }, validateStatus: null };

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(async () => expect((await authorityClient.get('/tickets', requestConfig)).status).toBe(401));
});

it.each([
  ['Sign out', 'Yes, sign out'],
  ['Clear local data', 'Yes, clear it'],
])('erases the stored tickets on "%s"', async (actionLabel, confirmLabel) => {
  const guest = await insertPerson();
  const { ticketNo } = await insertTicket(guest, { offenceEn: 'Illegal parking' });
  const device = await renderApp({ guest, path: 'tickets' });
  await screen.findByText('Illegal parking');
  await restartApp(device, { path: 'settings' });

  await pressButton(actionLabel);
  await pressButton(confirmLabel);

  expect(await screen.findByRole('button', { name: 'Sign in to check' })).toBeOnTheScreen();
  expect(await readAsyncStorage()).not.toContain(ticketNo);
});
