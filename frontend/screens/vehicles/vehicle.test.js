import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { insertBooking } from '../../tests/support/appointments';
import { insertMileageReading, insertVehicle } from '../../tests/support/driverRecords';
import { getRelativeDate, insertFuelFee, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, setServerFault } from '../../tests/support/renderApp';
import { pressButton } from '../../tests/support/userActions';

let owner;
let car;

beforeEach(async () => {
  owner = await insertPerson();
  car = await insertVehicle(owner, { manufactureMonth: '2018-01', nextInspection: getRelativeDate(10) });
});

const renderCarPage = () => renderApp({ member: owner, path: `vehicles/${car.plate}?kind=car` });

it('opens from Me for a guest', async () => {
  await renderApp({ guest: owner, path: 'member' });

  await pressButton(/^Car, /);

  expect(await screen.findByText('Car · Built January 2018')).toBeOnTheScreen();
});

describe('a car with unpaid bills', () => {
  beforeEach(async () => {
    const { plate } = car;
    await insertTicket(owner, { plate, kind: 'car', amount: 900 });
    await insertTicket(owner, { plate, kind: null, amount: 1600, dueDate: getRelativeDate(-1) });
    await insertTicket(owner, { plate, kind: 'motorcycle', amount: 600 });
    await insertFuelFee(owner, { plate, kind: 'car', amount: 6000, dueDate: getRelativeDate(-5) });
    await insertFuelFee(owner, { plate, kind: 'motorcycle', amount: 450 });
    await renderCarPage();
  });

  it('says what must be paid before a transfer', async () => {
    expect(await screen.findByRole('alert')).toHaveAccessibleName(
      /^Pay before a transfer, This vehicle has 2 tickets and 1 fuel fee, NT\$8,500 in all/,
    );
  });

  it('shows its overdue fuel fee', async () => {
    expect(await screen.findByRole('button', { name: /^Fuel fees, NT\$6,000 · Overdue since/ })).toBeOnTheScreen();
  });

  it('pays its own bills, not those of a motorcycle with the same plate', async () => {
    await pressButton("Pay this vehicle's bills");

    expect(await screen.findByRole('button', { name: 'Pay 3 · NT$8,500' })).toBeEnabled();
  });

  it('opens its tickets', async () => {
    await pressButton(/^Tickets, 2 unpaid · NT\$2,500\s1 overdue/);

    expect(await screen.findByRole('button', { name: 'Pay 2 · NT$2,500' })).toBeEnabled();
  });
});

it('says that nothing is on record as of now', async () => {
  await renderCarPage();

  expect(await screen.findByRole('alert')).toHaveAccessibleName(/^Nothing unpaid on record, As of .* can take weeks/);
  expect(screen.queryByRole('button', { name: "Pay this vehicle's bills" })).toBeNull();
});

it("says that the owner's other tickets also block a transfer", async () => {
  await insertTicket(owner, { plate: 'MAN-7351' });

  await renderCarPage();

  expect(await screen.findByText('Your other ticket must also be paid before a transfer.')).toBeOnTheScreen();
});

it('does not say that nothing is owed when the tickets fail to load', async () => {
  await renderApp({ guest: owner, path: 'member' });
  await setServerFault({ mode: 'fail', path: '/tickets' });

  await pressButton(/^Car, /);

  expect(await screen.findByText("We couldn't load what you owe")).toBeOnTheScreen();
  expect(screen.queryByText(/unpaid/)).toBeNull();
});

it('opens the booking form for its inspection', async () => {
  await renderCarPage();

  await pressButton(/^Inspection, .* Due in 10 days/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'InspectionBooking', params: { plate: car.plate } });
});

it('opens its inspection booking', async () => {
  await insertBooking(owner, { type: 'inspection', plate: car.plate });
  await renderCarPage();

  await pressButton(/^Inspection, Booked: .* 09:30$/);

  expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
});

it('shows its latest reading, and that it is abnormal', async () => {
  await insertMileageReading(car, { readAt: '2025-07-21', km: 52_000 });
  await insertMileageReading(car, { readAt: '2026-07-21', km: 49_000 });

  await renderCarPage();

  const name = /^Mileage, 49,000 km · 21 Jul 2026\sThe mileage looks abnormal/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('shows no other vehicle in place of one that was sold', async () => {
  await insertVehicle(owner);
  await insertVehicle(await insertPerson(), { plate: car.plate });

  await renderCarPage();

  expect(await screen.findByText("This vehicle isn't in your name")).toBeOnTheScreen();
});
