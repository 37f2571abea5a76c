import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { insertBooking } from '../../tests/support/appointments';
import { insertMileageReading, insertVehicle } from '../../tests/support/driverRecords';
import { getRelativeDate, insertFuelFee, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { pressButton, pressOption, submitMemberForm } from '../../tests/support/userActions';
import { spellOut } from '../../utils/formatters';

async function insertOwner({ readings = [], ...vehicleFields } = {}) {
  const guest = await insertPerson();
  const vehicle = await insertVehicle(guest, vehicleFields);
  await Promise.all(readings.map((reading) => insertMileageReading(vehicle, reading)));
  return guest;
}

describe('readings', () => {
  it.each([
    ['1,000 km a day', '2026-01-11', 60_000, /looks normal, 10,000 km in 10 days, about 1,000 km a day/],
    ['1,001 km a day', '2026-01-11', 60_010, /looks abnormal, It rose by 10,010 km in 10 days.* more than 1,000 km/],
    ['two readings on one day', '2026-01-01', 50_012, /only one reading so far/],
  ])('describes %s', async (_case, readAt, km, expectedName) => {
    const readings = [
      { readAt: '2026-01-01', km: 50_000 },
      { readAt, km },
    ];

    await renderApp({ guest: await insertOwner({ readings }), path: 'mileage' });

    expect(await screen.findByRole('alert')).toHaveAccessibleName(expectedName);
  });

  it.each([
    ['no reading', [], 'No readings yet'],
    ['a single reading', [{ km: 52_000 }], /only one reading so far/],
  ])('explains %s', async (_case, readings, expectedText) => {
    await renderApp({ guest: await insertOwner({ readings }), path: 'mileage' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the readings offline, with their fetch time', async () => {
    const device = await renderApp({ guest: await insertOwner({ readings: [{ km: 52_000 }] }), path: 'mileage' });
    await screen.findByText('52,000');

    await setOnline(device, false);

    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('52,000')).toBeOnTheScreen();
  });
});

describe('vehicles', () => {
  it('switches between a car and a motorcycle that share a plate', async () => {
    const guest = await insertPerson();
    const { plate } = await insertVehicle(guest, { kind: 'car' });
    await insertMileageReading(await insertVehicle(guest, { kind: 'motorcycle', plate }), { km: 8400 });
    await renderApp({ guest, path: 'mileage' });

    await pressButton(/^Choose a vehicle, Car/);
    await pressOption(/^Motorcycle/);

    expect(await screen.findByLabelText(/^Latest, 8,400 km/)).toBeOnTheScreen();
  });

  it('says that the person has no vehicle', async () => {
    await renderApp({ guest: await insertPerson(), path: 'mileage' });

    expect(await screen.findByText('No vehicles in your name')).toBeOnTheScreen();
  });
});

describe('the next inspection', () => {
  it.each([
    [31, 'In 31 days'],
    [30, 'Due in 30 days'],
    [0, 'Due today'],
    [-20, /^Due by /],
    [-40, 'Overdue'],
  ])('marks a date %i days away as %s', async (dayOffset, expectedLabel) => {
    const nextInspection = getRelativeDate(dayOffset);

    await renderApp({ guest: await insertOwner({ nextInspection }), path: 'mileage' });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens the booking for the vehicle on screen', async () => {
    const member = await insertOwner({ kind: 'car', nextInspection: getRelativeDate(10) });
    const { plate } = await insertVehicle(member, { kind: 'motorcycle', nextInspection: getRelativeDate(90) });
    await renderApp({ member, path: `mileage?plate=${plate}` });

    await pressButton('Book an inspection');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'InspectionBooking',
      params: { plate, kind: 'motorcycle' },
    });
  });

  it('takes a guest through member sign-in to the booking for that vehicle', async () => {
    const guest = await insertOwner({ nextInspection: getRelativeDate(10) });
    const { plate } = await insertVehicle(guest, { nextInspection: getRelativeDate(20) });
    await renderApp({ guest, path: `mileage?plate=${plate}` });

    await pressButton('Sign in as a member to book');
    await submitMemberForm(guest);

    const name = new RegExp(`^Choose a vehicle, ${spellOut(plate)}, Car · Due`);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it("opens the vehicle's booking once it has one", async () => {
    const member = await insertPerson();
    const { plate } = await insertVehicle(member, { nextInspection: getRelativeDate(10) });
    await insertBooking(member, { type: 'inspection', plate });
    await renderApp({ member, path: 'mileage' });

    await pressButton(/^Booked: .* 09:30$/);

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  });

  it.each([
    { dueInDays: 10, status: 'Booked' },
    { dueInDays: -60, status: 'Overdue' },
  ])('shows a booked inspection that is due in $dueInDays days as $status', async ({ dueInDays, status }) => {
    const member = await insertPerson();
    const { plate } = await insertVehicle(member, { nextInspection: getRelativeDate(dueInDays) });
    await insertBooking(member, { type: 'inspection', plate });

    await renderApp({ member, path: 'mileage' });

    await screen.findByRole('button', { name: /^Booked: / });
    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  it("does not show another vehicle's booking", async () => {
    const member = await insertOwner({ kind: 'motorcycle', nextInspection: getRelativeDate(20) });
    const { plate } = await insertVehicle(member, { nextInspection: getRelativeDate(10) });
    await insertBooking(member, { type: 'inspection', plate });
    await renderApp({ member, path: `mileage?plate=${plate}` });
    await screen.findByRole('button', { name: /^Booked: / });

    await pressButton(/^Choose a vehicle, Car/);
    await pressOption(/^Motorcycle/);

    expect(screen.getByRole('button', { name: 'Book an inspection' })).toBeEnabled();
  });

  it('cannot be booked offline', async () => {
    const guest = await insertOwner({ nextInspection: getRelativeDate(10) });
    const device = await renderApp({ guest, path: 'mileage' });
    await screen.findByRole('button', { name: 'Sign in as a member to book' });

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Connect to book' })).toBeDisabled();
  });

  it('offers no booking for a vehicle without one', async () => {
    await renderApp({ guest: await insertOwner({ nextInspection: null }), path: 'mileage' });

    expect(await screen.findByText('None scheduled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign in as a member to book' })).not.toBeOnTheScreen();
  });

  it('still shows when the readings fail to load', async () => {
    const guest = await insertPerson();
    const { plate } = await insertVehicle(guest, { nextInspection: '2030-01-26' });
    await renderApp({ guest });
    await setServerFault({ mode: 'fail', path: `/vehicles/${plate}/mileage` });

    await pressButton('Mileage');

    expect(await screen.findByText("We couldn't load the mileage")).toBeOnTheScreen();
    expect(screen.getByText('26 January 2030')).toBeOnTheScreen();
  });

  it('has its warning on Home even behind two more urgent notices', async () => {
    const guest = await insertOwner({ nextInspection: getRelativeDate(18) });
    await insertTicket(guest, { dueDate: getRelativeDate(-5) });
    await insertFuelFee(guest, { dueDate: getRelativeDate(-5) });

    await renderApp({ guest });

    expect(await screen.findByRole('button', { name: /^Inspection due in \d+ days/ })).toBeOnTheScreen();
  });

  it("opens that vehicle's page from Home's warning", async () => {
    const guest = await insertOwner({ kind: 'car' });
    await insertVehicle(guest, { kind: 'motorcycle', nextInspection: getRelativeDate(-5) });
    await renderApp({ guest });

    await pressButton(/^Inspection due by /);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Vehicle', params: { kind: 'motorcycle' } });
  });
});
