import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { expireSession } from '../../stores/sessionStore';
import {
  bookSlot,
  getSlotStart,
  getSlotStartInHours,
  insertBooking,
  insertSlot,
  recordAttendance,
  withdrawSlot,
} from '../../tests/support/appointments';
import { insertPerson } from '../../tests/support/records';
import { renderApp, restartApp, setForeground, setOnline, setServerFault } from '../../tests/support/renderApp';
import { createTestCalendar } from '../../tests/support/testCalendar';
import { pressButton, pressOption, pressSegment, submitGuestForm } from '../../tests/support/userActions';

async function openAppointment({ slotFields, adapters } = {}) {
  const guest = await insertPerson();
  const booking = await insertBooking(guest, slotFields);
  const path = `appointments/${booking.appointment.id}`;
  const device = await renderApp({ guest, path, device: adapters });
  await screen.findByText('What to bring');
  return { ...booking, guest, path, device };
}

async function cancelBooking() {
  await pressButton('Cancel booking');
  await pressButton('Yes, cancel it');
}

async function reviewNewTime(office, time) {
  await insertSlot(office, { slotStart: getSlotStart(5, time) });
  await pressButton('Change time');
  await pressOption(`${time}, 3 left`);
  await pressButton(/^Change to /);
}

async function changeTime(office, time) {
  await reviewNewTime(office, time);
  await pressButton('Confirm booking');
  await pressButton('Done');
}

async function addToCalendar() {
  await pressButton('Add to calendar');
  await screen.findByRole('button', { name: 'In your calendar', disabled: false });
}

describe('the appointment lists', () => {
  it.each([
    ['attended', /^Car licence test, Attended/],
    ['no_show', /^Car licence test, Missed/],
  ])('lists the status %s under Past', async (status, expectedLabel) => {
    const guest = await insertPerson();
    const { appointment } = await insertBooking(guest, { slotStart: getSlotStartInHours(1) });
    await recordAttendance(appointment, status);
    await renderApp({ guest, path: 'appointments' });

    await pressSegment('Past');

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('leads from Home to the reason why the office cancelled a booking', async () => {
    const guest = await insertPerson();
    await withdrawSlot((await insertBooking(guest)).slot);
    await renderApp({ guest });

    await pressButton(/^The office cancelled your booking/);
    await pressButton(/^Car licence test, Cancelled by the office/);

    expect(await screen.findByText(/^The office closed this slot/)).toBeOnTheScreen();
  });

  it.each(['guest', 'member'])('opens from Me for a %s', async (mode) => {
    await renderApp({ [mode]: await insertPerson(), path: 'member' });

    await pressButton(/^My appointments/);

    expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
  });

  it('lists only the new time after a change', async () => {
    const guest = await insertPerson();
    const { office } = await insertBooking(guest);
    await renderApp({ guest, path: 'appointments' });
    await pressButton(/^Car licence test, Booked/);

    await changeTime(office, '14:30');

    expect(await screen.findByRole('button', { name: /^Car licence test, Booked/ })).toHaveAccessibleName(/14:30/);
  });
});

describe('an appointment', () => {
  it('is cancelled after a confirmation', async () => {
    await openAppointment();

    await cancelBooking();

    expect(await screen.findByText('You cancelled this booking.')).toBeOnTheScreen();
  });

  it('shows the number to quote at the counter', async () => {
    const { appointment } = await openAppointment();

    expect(screen.getByText(appointment.referenceNo)).toBeOnTheScreen();
  });

  it('leads to the new booking when another phone has changed its time', async () => {
    const { guest, office, appointment } = await openAppointment();
    const newSlot = await insertSlot(office, { slotStart: getSlotStart(5, '14:30') });
    const replacement = await bookSlot(guest, newSlot, { replacesId: appointment.id });

    await cancelBooking();
    await screen.findByText(/^Nothing was cancelled. Your new booking for .* 14:30/);
    await fireEvent.press(screen.getAllByRole('button', { name: 'View the new booking' }).at(-1));

    expect(await screen.findByText(replacement.referenceNo)).toBeOnTheScreen();
  });

  it('shows why a cancellation failed', async () => {
    await openAppointment();
    await setServerFault({ mode: 'fail', method: 'DELETE' });

    await cancelBooking();

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  });

  it('keeps the confirmation open until the cancellation has a result', async () => {
    await openAppointment();
    await setServerFault({ mode: 'delay', method: 'DELETE', delayMs: 3000 });
    await cancelBooking();
    const keepButton = await screen.findByRole('button', { name: 'Keep booking', disabled: true });

    await fireEvent(keepButton, 'requestClose');

    expect(screen.getByRole('button', { name: 'Yes, cancel it' })).toBeBusy();
    expect(await screen.findByText('You cancelled this booking.')).toBeOnTheScreen();
  });

  it('is shown as cancelled when the reply to the cancellation is lost', async () => {
    await openAppointment();
    await setServerFault({ mode: 'drop', method: 'DELETE' });

    await cancelBooking();

    expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
  });

  it('says why it cannot be cancelled within 24 hours', async () => {
    await openAppointment({ slotFields: { slotStart: getSlotStartInHours(23) } });

    expect(screen.getByText(/^This starts within 24 hours/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Too late to cancel or change' })).toBeDisabled();
  });

  it('cannot be cancelled offline', async () => {
    const { device } = await openAppointment();

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Connect to cancel or change' })).toBeDisabled();
  });

  it('says that a link with a malformed id is not valid', async () => {
    await renderApp({ guest: await insertPerson(), path: 'appointments/abc' });

    expect(await screen.findByText(/^This link or these details aren't valid/)).toBeOnTheScreen();
  });

  it('opens directions to the office', async () => {
    const { office } = await openAppointment();

    await pressButton(/^Directions/);

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(encodeURIComponent(office.address)));
  });
});

describe('Change time', () => {
  it('confirms the new time when the reply is lost', async () => {
    const { office } = await openAppointment();
    await reviewNewTime(office, '14:30');
    await setServerFault({ mode: 'drop', method: 'POST' });

    await pressButton('Confirm booking');

    expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  });

  it('is disabled for the time that is already booked', async () => {
    await openAppointment();
    await pressButton('Change time');

    await pressOption('09:30, 2 left');

    expect(screen.getByRole('button', { name: 'You already have this time' })).toBeDisabled();
  });

  it('is disabled at an office with no open slot', async () => {
    await openAppointment({ slotFields: { capacity: 1 } });

    await pressButton('Change time');

    expect(await screen.findByRole('button', { name: 'No open slots' })).toBeDisabled();
  });

  it('hides an open sheet while Sign in covers the form', async () => {
    await openAppointment();
    await pressButton('Change time');
    await pressButton('Find the earliest slot');
    await screen.findByText('Earliest slots');

    await act(expireSession);

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByText('Earliest slots', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it("shows the next person Home instead of an expired session's review", async () => {
    const { office } = await openAppointment();
    await reviewNewTime(office, '14:30');

    await act(expireSession);
    await submitGuestForm(await insertPerson());

    await screen.findByRole('button', { name: 'Mock test' });
    expect(screen.queryByText('Check your booking')).not.toBeOnTheScreen();
  });
});

describe('Add to calendar', () => {
  it("creates an event at the appointment's time and address", async () => {
    const { device, office, slot } = await openAppointment();

    await addToCalendar();

    expect(device.calendar.events).toMatchObject([{ startDate: new Date(slot.slotStart), location: office.address }]);
  });

  it("writes the booking number into the event's notes", async () => {
    const { device, appointment } = await openAppointment();

    await addToCalendar();

    expect(device.calendar.events[0].notes).toContain(`Booking number ${appointment.referenceNo}`);
  });

  it('creates no second event after a restart', async () => {
    const { device, path } = await openAppointment();
    await addToCalendar();
    await restartApp(device, { path });

    await pressButton('In your calendar');

    await screen.findByText('Added to your calendar');
    expect(device.calendar.events).toHaveLength(1);
  });

  it.each(['denied', 'blocked'])("leads to the phone's settings when permission is %s", async (promptResult) => {
    const calendar = createTestCalendar({ promptResult });
    await openAppointment({ adapters: { calendar } });

    await pressButton('Add to calendar');
    await pressButton('Open phone settings');

    expect(calendar.openAppSettings).toHaveBeenCalled();
    expect(calendar.events).toEqual([]);
  });

  it("hides the warning after access is allowed in the phone's settings", async () => {
    const calendar = createTestCalendar({ promptResult: 'blocked' });
    await openAppointment({ adapters: { calendar } });
    await pressButton('Add to calendar');
    await screen.findByText('Calendar access is off');

    await setForeground(false);
    calendar.getPermission.mockResolvedValue('granted');
    await setForeground(true);

    await waitFor(() => expect(screen.queryByText('Calendar access is off')).not.toBeOnTheScreen());
  });

  it('says when the calendar rejects the event', async () => {
    const { device } = await openAppointment();
    device.calendar.createEvent.mockRejectedValue(new Error('The calendar is read-only'));

    await pressButton('Add to calendar');

    expect(await screen.findByText("We couldn't add the event")).toBeOnTheScreen();
  });

  it('deletes the event when the booking is cancelled', async () => {
    const { device } = await openAppointment();
    await addToCalendar();

    await cancelBooking();

    await waitFor(() => expect(device.calendar.events).toEqual([]));
  });

  it("moves the event when the booking's time is changed", async () => {
    const { device, office } = await openAppointment();
    await addToCalendar();

    await changeTime(office, '14:30');

    const startDate = new Date(getSlotStart(5, '14:30'));
    await waitFor(() => expect(device.calendar.events).toMatchObject([{ startDate }]));
  });
});
