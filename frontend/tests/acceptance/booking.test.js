import { screen } from '@testing-library/react-native';
import { insertBooking } from '../support/appointments';
import { insertVehicle } from '../support/driverRecords';
import { insertPerson } from '../support/records';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

it('acceptance 7: a second inspection booking is blocked with a message that leads to the first', async () => {
  const member = await insertPerson();
  const { plate } = await insertVehicle(member);
  await insertBooking(member, { type: 'inspection', plate });
  await renderApp({ member });

  await pressButton('Book inspection');

  expect(await screen.findByText('You already have an inspection booked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Choose an office/ })).not.toBeOnTheScreen();
  await pressButton('View my booking');
  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeEnabled();
});
