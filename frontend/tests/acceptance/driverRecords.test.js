import { screen } from '@testing-library/react-native';
import { insertMileageReading, insertVehicle } from '../support/driverRecords';
import { insertForeignResident, insertPerson } from '../support/records';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

it('acceptance 5: readings of 52,000 then 49,000 km show the abnormality banner', async () => {
  const guest = await insertPerson();
  const vehicle = await insertVehicle(guest);
  await insertMileageReading(vehicle, { readAt: '2026-01-18', km: 52_000 });
  await insertMileageReading(vehicle, { readAt: '2026-07-20', km: 49_000 });
  await renderApp({ guest });

  await pressButton('Mileage');

  const name = 'The mileage looks abnormal, The latest reading is 3,000 km lower than the one before it.';
  expect(await screen.findByRole('alert', { name })).toBeOnTheScreen();
});

it.each(['Fuel fees', 'Points', 'Mileage', 'Learner permit'])(
  'acceptance 6: a foreign national who taps %s gets the restriction notice',
  async (tileLabel) => {
    await renderApp({ guest: await insertForeignResident() });

    await pressButton(tileLabel);

    expect(await screen.findByText('Some services are on the website')).toBeOnTheScreen();
  },
);
