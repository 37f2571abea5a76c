import { screen } from '@testing-library/react-native';
import { insertMileageReading, insertVehicle } from '../../tests/support/driverRecords';
import { insertPerson } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { enterText, pressButton } from '../../tests/support/userActions';

let car;

beforeEach(async () => {
  car = await insertVehicle(await insertPerson(), { manufactureMonth: '2018-03', nextInspection: '2030-01-26' });
  await renderApp({ guest: await insertPerson(), path: 'mileage' });
  await pressButton('Check another car');
});

async function submitLookup(plate, manufactureMonth) {
  await enterText('Plate', plate);
  await enterText('Month of manufacture', manufactureMonth);
  await pressButton('Check the mileage');
}

it('warns a buyer of a rollback that a re-inspection follows', async () => {
  await insertMileageReading(car, { readAt: '2025-07-01', km: 90_000 });
  await insertMileageReading(car, { readAt: '2026-07-01', km: 40_000 });
  await insertMileageReading(car, { readAt: '2026-07-01', km: 40_005 });

  await submitLookup(car.plate, '201803');

  expect(await screen.findByText('The latest reading is 49,995 km lower than the one before it.')).toBeOnTheScreen();
});

it('finds a car by an ROC month and a plate without its hyphen', async () => {
  await submitLookup(car.plate.replace('-', '').toLowerCase(), '107/3');

  expect(await screen.findByLabelText('Next inspection, 26 January 2030')).toBeOnTheScreen();
});

it('keeps the form after a wrong month', async () => {
  await submitLookup(car.plate, '201804');

  expect(await screen.findByText(/^No car has this plate and month/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue(car.plate);
});

it.each([
  ['an empty plate', '', '201803', /^Enter a plate/],
  ['a year without a month', 'ABC-1234', '2011', /^Enter a past year and month/],
])('rejects %s', async (_case, plate, manufactureMonth, expectedError) => {
  await submitLookup(plate, manufactureMonth);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});
