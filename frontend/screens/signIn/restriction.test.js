import { screen } from '@testing-library/react-native';
import { insertForeignResident, insertTicket } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { pressButton } from '../../tests/support/userActions';

it('tells a signed-in resident how to pay', async () => {
  const guest = await insertForeignResident();
  await insertTicket(guest);
  await renderApp({ guest, path: 'tickets' });

  await pressButton('How to pay');

  expect(await screen.findByText('At a convenience store or post office')).toBeOnTheScreen();
});

it('does not tell a signed-in resident to sign in', async () => {
  await renderApp({ guest: await insertForeignResident() });

  await pressButton('Fuel fees');

  expect(await screen.findByText('At a vehicle office')).toBeOnTheScreen();
  expect(screen.queryByText(/^Sign in with/)).not.toBeOnTheScreen();
});
