import { randomInt } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { api } from '../../services/api';
import { ApiError } from '../../services/ApiError';
import { queryClient } from '../../services/queryClient';
import { expireSession } from '../../stores/sessionStore';
import {
  bookSlot,
  getSlotStart,
  getSlotStartInHours,
  insertBooking,
  insertSlot,
} from '../../tests/support/appointments';
import { insertLearnerPermit, insertVehicle } from '../../tests/support/driverRecords';
import { insertOffice } from '../../tests/support/offices';
import { getRelativeDate, insertForeignResident, insertPerson } from '../../tests/support/records';
import { renderApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { createTestLocation } from '../../tests/support/testLocation';
import { pressButton, pressOption, submitGuestForm, submitMemberForm } from '../../tests/support/userActions';
import { spellOut } from '../../utils/formatters';

/** Every test file sees every office, so the phone stands at an office that is far from the others. */
async function insertNearestOffice() {
  const position = { lat: 22 + randomInt(100_000) / 100_000, lng: 119 + randomInt(50_000) / 100_000 };
  return { office: await insertOffice(position), device: { location: createTestLocation({ position }) } };
}

async function openCarTestForm(appOptions) {
  const device = await renderApp({ guest: await insertPerson(), path: 'appointments', ...appOptions });
  await pressButton('New booking, Car licence test');
  return device;
}

async function selectCarTestSlot(slotFields, appOptions) {
  const { office, device: adapters } = await insertNearestOffice();
  const slot = await insertSlot(office, slotFields);
  const device = await openCarTestForm({ device: adapters, ...appOptions });
  await pressOption(/^\d\d:\d\d, \d left$/);
  return { office, slot, device };
}

async function confirmBooking() {
  await pressButton(/^Book .* \d\d:\d\d$/);
  await pressButton('Confirm booking');
}

describe('booking a licence test', () => {
  it('confirms the booking and says what to bring', async () => {
    const { office } = await selectCarTestSlot();

    await confirmBooking();

    expect(await screen.findByText("You're booked")).toBeOnTheScreen();
    expect(screen.getByLabelText(`Office, ${office.nameEn}`)).toBeOnTheScreen();
    expect(screen.getByText(/^Learner permit/)).toBeOnTheScreen();
  });

  it('returns to a list that has the new booking', async () => {
    await selectCarTestSlot();
    await confirmBooking();

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Car licence test, Booked/ })).toBeOnTheScreen();
  });

  it('shows the cancellation deadline before booking', async () => {
    await selectCarTestSlot({ slotStart: getSlotStart(5, '14:30') });

    expect(screen.getByText(/^You can cancel or change until .*14:30/)).toBeOnTheScreen();
  });

  it('warns that a slot within 24 hours cannot be cancelled', async () => {
    await selectCarTestSlot({ slotStart: getSlotStartInHours(3) });

    expect(screen.getByText(/^This starts within 24 hours/)).toBeOnTheScreen();
  });

  it('shows fresh slots after someone else takes the last seat', async () => {
    const { office, slot } = await selectCarTestSlot({ capacity: 1 });
    await insertSlot(office, { slotStart: getSlotStart(5, '14:30') });
    await bookSlot(await insertPerson(), slot);

    await confirmBooking();
    await screen.findByText(/^Someone just took the last seat/);
    await pressButton('Choose another time');

    expect(await screen.findByRole('radio', { name: '09:30, Full' })).toBeDisabled();
  });

  it('keeps the review open for a retry after a server failure', async () => {
    await selectCarTestSlot();
    await setServerFault({ mode: 'fail' });
    await confirmBooking();
    await screen.findByText(/^Something went wrong/);
    await setServerFault({ mode: 'none' });

    await pressButton('Confirm booking');

    expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  });

  it('says that a slow booking may have gone through, and then finds it', async () => {
    await selectCarTestSlot();
    await setServerFault({ mode: 'delay', method: 'POST', delayMs: 3000 });
    // The app gives up at once, and the server goes on with the request.
    jest.spyOn(api, 'post').mockImplementation(async (url, data) => {
      api.request({ method: 'post', url, data });
      throw new ApiError({ code: 'ETIMEDOUT' });
    });

    await confirmBooking();

    expect(await screen.findByText(/it may have gone through. Checking now/)).toBeOnTheScreen();
    expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  });

  it('says when the person has another booking at that time', async () => {
    const guest = await insertPerson();
    await insertBooking(guest, { type: 'licence_moto' });
    await selectCarTestSlot({}, { guest });

    await confirmBooking();

    expect(await screen.findByText(/^You have another booking at this time/)).toBeOnTheScreen();
  });

  it('stays at the nearest office when it fills up', async () => {
    const { office, device } = await insertNearestOffice();
    const slot = await insertSlot(office, { capacity: 1 });
    await insertSlot(await insertOffice());
    await openCarTestForm({ device });
    await screen.findByRole('radio', { name: '09:30, 1 left' });

    await bookSlot(await insertPerson(), slot);
    await act(() => queryClient.invalidateQueries({ queryKey: ['slots'] }));

    expect(await screen.findByText('This office is fully booked')).toBeOnTheScreen();
  });

  it('lists an office that is full, but not one that does not offer the service', async () => {
    const { office, device } = await insertNearestOffice();
    const fullOffice = await insertOffice({ lat: office.lat + 0.001, lng: office.lng });
    await insertSlot(fullOffice, { capacity: 0 });
    await openCarTestForm({ device });

    await pressButton(/^Choose an office/);

    expect(
      await screen.findByRole('button', { name: new RegExp(`^${fullOffice.nameEn}, .*Fully booked$`) }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(office.nameEn)).not.toBeOnTheScreen();
  });

  it('leads to a booking that another phone made meanwhile', async () => {
    const guest = await insertPerson();
    await selectCarTestSlot({}, { guest });
    await insertBooking(guest);

    await confirmBooking();

    expect(await screen.findByText('You already have a car test booked')).toBeOnTheScreen();
  });

  it('selects the slot that is chosen among the earliest ones', async () => {
    const { office, device } = await insertNearestOffice();
    await insertSlot(office, { slotStart: getSlotStart(20) });
    const otherOffice = await insertOffice({ lat: office.lat + 0.01, lng: office.lng });
    await insertSlot(otherOffice, { slotStart: getSlotStartInHours(1), capacity: 2 });
    await openCarTestForm({ device });

    await pressButton('Find the earliest slot');
    await pressButton(new RegExp(`^${otherOffice.nameEn}, 1.1 km`));

    expect(await screen.findByRole('radio', { name: /^\d\d:\d\d, 2 left$/ })).toBeChecked();
  });

  it('asks for an office when the position is unknown', async () => {
    await insertSlot(await insertOffice());

    await openCarTestForm();

    expect(await screen.findByText('Where would you like to go?')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { device } = await selectCarTestSlot();

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Connect to book' })).toBeDisabled();
  });

  it('keeps the chosen slot through sign-in', async () => {
    await selectCarTestSlot({}, { guest: undefined });

    await pressButton('Sign in to book');
    await submitGuestForm(await insertPerson());

    expect(await screen.findByRole('button', { name: /^Book .* 09:30$/ })).toBeEnabled();
  });
});

describe("a car test's requirements", () => {
  async function openFormWithPermit(issueDayOffset) {
    const guest = await insertPerson();
    await insertLearnerPermit(guest, { issuedAt: getRelativeDate(issueDayOffset), expiresAt: getRelativeDate(200) });
    await openCarTestForm({ guest });
  }

  it('are stated before sign-in', async () => {
    await openCarTestForm({ guest: undefined });

    expect(await screen.findByRole('alert', { name: /^What this test needs, Age 18/ })).toBeOnTheScreen();
  });

  it('are met with a permit that is three months old', async () => {
    await openFormWithPermit(-100);

    expect(await screen.findByText('Your records meet the requirements')).toBeOnTheScreen();
  });

  it('name the earliest date before a slot is chosen, if the permit is too new', async () => {
    await openFormWithPermit(-10);

    expect(await screen.findByText(/^Your learner permit must be .* earliest date is \d+ \w+ \d{4}/)).toBeOnTheScreen();
  });
});

describe('booking an inspection', () => {
  async function selectInspectionSlot(member, query = '') {
    const { office, device } = await insertNearestOffice();
    await insertSlot(office, { type: 'inspection' });
    await renderApp({ member, device, path: `inspection-booking${query}` });
    await pressOption('09:30, 3 left');
  }

  it('books the vehicle that the link names', async () => {
    const member = await insertPerson();
    await insertVehicle(member, { nextInspection: getRelativeDate(5) });
    const { plate } = await insertVehicle(member, { nextInspection: getRelativeDate(20) });
    await selectInspectionSlot(member, `?plate=${plate}&kind=car`);

    await confirmBooking();

    await screen.findByText("You're booked");
    expect(screen.getByLabelText(`Plate, ${spellOut(plate)}`)).toBeOnTheScreen();
  });

  it('keeps the office and the time through a session expiry', async () => {
    const member = await insertPerson();
    await insertVehicle(member);
    const { office, device } = await insertNearestOffice();
    const otherOffice = await insertOffice({ lat: office.lat + 0.001, lng: office.lng });
    await insertSlot(office, { type: 'inspection' });
    await insertSlot(otherOffice, { type: 'inspection', slotStart: getSlotStart(6, '14:30') });
    await renderApp({ member, device, path: 'inspection-booking' });
    await pressButton(/^Choose an office, /);
    await pressButton(new RegExp(`^${otherOffice.nameEn}`));
    await pressOption('14:30, 3 left');

    await act(expireSession);
    await submitMemberForm(member);

    expect(await screen.findByRole('button', { name: /^Book .* 14:30$/ })).toBeEnabled();
  });

  it('says which vehicle loses its booking to another', async () => {
    const member = await insertPerson();
    const [bookedCar, otherCar] = [await insertVehicle(member), await insertVehicle(member)];
    await insertBooking(member, { type: 'inspection', plate: bookedCar.plate });
    await renderApp({ member, path: `inspection-booking?plate=${otherCar.plate}&kind=car` });
    await pressButton('Change time');
    await pressButton(new RegExp(`^Choose .*${spellOut(bookedCar.plate)}`));
    await pressOption(new RegExp(spellOut(otherCar.plate)));
    await pressOption('09:30, 2 left');

    await pressButton(/^Change to /);

    expect(screen.getByText(`${bookedCar.plate} will lose its booking`)).toBeOnTheScreen();
  });

  it.each([
    [-60, /^This is after the last day for inspection/],
    [90, /^This is more than a month before the inspection date/],
  ])('warns when the inspection date is %i days from today', async (dayOffset, expectedWarning) => {
    const member = await insertPerson();
    await insertVehicle(member, { nextInspection: getRelativeDate(dayOffset) });

    await selectInspectionSlot(member);

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });
});

it.each(['appointments', 'inspection-booking'])(
  'shows a foreign resident the restriction notice at %s',
  async (path) => {
    await renderApp({ member: await insertForeignResident(), path });

    expect(await screen.findByRole('button', { name: /website/i })).toBeOnTheScreen();
  },
);
