import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { insertBooking } from '../../tests/support/appointments';
import { insertLearnerPermit, insertLicence, insertVehicle } from '../../tests/support/driverRecords';
import { getRelativeDate, insertFuelFee, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { pressButton, pressOption } from '../../tests/support/userActions';
import { spellOut } from '../../utils/formatters';

let person;

beforeEach(async () => {
  person = await insertPerson();
});

it('shows a guest three danger notices, and the others behind "N more"', async () => {
  await insertLicence(person, { status: 'suspended' });
  for (const dayOffset of [-3, 3]) {
    await insertTicket(person, { dueDate: getRelativeDate(dayOffset) });
    await insertFuelFee(person, { dueDate: getRelativeDate(dayOffset) });
  }
  await renderApp({ guest: person });
  await screen.findByText('Car licence is suspended');
  expect(screen.queryByText('1 fuel fee is due soon')).not.toBeOnTheScreen();

  await pressButton('2 more');

  expect(await screen.findByText('1 fuel fee is due soon')).toBeOnTheScreen();
});

it('counts a third notice in "N more" if it is only a warning', async () => {
  await insertTicket(person, { dueDate: getRelativeDate(-3) });
  await insertTicket(person, { dueDate: getRelativeDate(3) });
  await insertFuelFee(person, { dueDate: getRelativeDate(3) });

  await renderApp({ guest: person });

  expect(await screen.findByRole('button', { name: '1 more' })).toBeOnTheScreen();
});

it.each([
  [[3, 3], / · Due \d/],
  [[3, 3, 9], / · 2 due \d/],
])('says how many of the tickets due in %j days are due first', async (dayOffsets, expectedText) => {
  for (const dayOffset of dayOffsets) {
    await insertTicket(person, { dueDate: getRelativeDate(dayOffset) });
  }

  await renderApp({ guest: person });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("opens a vehicle's page from a group of inspections", async () => {
  await insertVehicle(person, { nextInspection: getRelativeDate(5) });
  const { plate } = await insertVehicle(person, { nextInspection: getRelativeDate(9) });
  await renderApp({ guest: person });

  await pressButton(/^2 vehicles are due for inspection/);
  await pressOption(new RegExp(spellOut(plate)));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Vehicle', params: { plate } });
});

it('names the plate of a booked inspection', async () => {
  const { plate } = await insertVehicle(person);
  await insertBooking(person, { type: 'inspection', plate });

  await renderApp({ member: person });

  expect(await screen.findByText(new RegExp(`^${plate} · Booked for`))).toBeOnTheScreen();
});

it('opens a learner permit that expires soon', async () => {
  await insertLearnerPermit(person, { expiresAt: getRelativeDate(12) });
  await renderApp({ guest: person });

  await pressButton(/^Learner permit expires in 12 days/);

  expect(await screen.findByText('12 days left')).toBeOnTheScreen();
});

it('wishes no safe trip to a person whose licence is revoked', async () => {
  await insertLicence(person, { status: 'revoked' });

  await renderApp({ member: person });

  expect(await screen.findByText('Car licence is revoked')).toBeOnTheScreen();
  expect(screen.queryByText(/safe trip/)).not.toBeOnTheScreen();
});
