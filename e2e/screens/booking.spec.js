import {
  bookSlot,
  getSlotStart,
  getSlotStartInHours,
  insertBooking,
  insertSlot,
  recordAttendance,
  withdrawSlot,
} from '../../frontend/tests/support/appointments';
import { insertVehicle } from '../../frontend/tests/support/driverRecords';
import { getRelativeDate, insertPerson } from '../../frontend/tests/support/records';
import { grantLocation, openBookingForm, openReview, selectOpenSlot } from '../support/booking';
import { test } from '../support/fixtures';

const SHILIN_OFFICE = { id: '21' };
const LONG_NAMED_OFFICE = { id: '80' };

async function signInWithVehicle(app) {
  const member = await insertPerson();
  const plate = `${member.userRef.slice(0, 3)}-${member.nationalId.slice(-4)}`;
  await insertVehicle(member, { plate, nextInspection: getRelativeDate(18) });
  await grantLocation(app);
  await app.signIn(member);
  return { member, plate };
}

async function captureAfterText(app, textKey, name) {
  await app.waitForText(textKey);
  await app.captureScreen(name);
}

test('booking form', async ({ app, page, context }) => {
  await grantLocation(app);
  await app.signIn('yijun');
  await app.pressButton('home.tiles.InspectionBooking');
  await selectOpenSlot(app, 1);
  await app.captureScreen('booking-inspection');
  await page.getByRole('button', { name: app.t('appointments.offices.choose') }).click();
  await app.captureScreen('booking-offices');
  await app.pressButton('common.close');
  await app.pressButton('appointments.offices.findEarliest');
  await app.captureScreen('booking-earliest');
  await app.pressButton('common.close');
  await context.setOffline(true);
  await captureAfterText(app, 'appointments.booking.connectToBook', 'booking-offline');
});

test('booking review with a warning', async ({ app }) => {
  await grantLocation(app);
  await app.signIn('fleet');
  await app.openPath('inspection-booking');
  await selectOpenSlot(app, 1);
  await openReview(app);
  await app.captureScreen('booking-review');
});

test('booking confirmation', async ({ app, page }) => {
  await signInWithVehicle(app);
  await app.pressButton('home.tiles.InspectionBooking');
  await selectOpenSlot(app, 2);
  await openReview(app);
  await app.pressButton('appointments.booking.confirm');
  await captureAfterText(app, 'appointments.booking.confirmed', 'booking-confirmation');
  await page.evaluate(() => localStorage.setItem('fakeCalendar', 'blocked'));
  await app.pressButton('calendar.add');
  await captureAfterText(app, 'calendar.openSettings', 'booking-calendar-blocked');
  await app.pressButton('common.done');
  await app.pressButton('home.tiles.InspectionBooking');
  await captureAfterText(app, 'appointments.booking.viewBooking', 'booking-blocked');
  await app.openPath('mileage');
  await captureAfterText(app, 'mileage.empty.title', 'mileage-booked');
});

test('booking while signed out', async ({ app }) => {
  await app.openPath('appointments');
  await captureAfterText(app, 'appointments.signedOut.title', 'appointments-signed-out');
  await openBookingForm(app, 'bus_training');
  await captureAfterText(app, 'appointments.offices.prompt.title', 'booking-no-position');
  await app.pressButton('appointments.offices.choose');
  await app.captureScreen('booking-training-offices');
  await app.openPath('appointments');
  await openBookingForm(app, 'licence_car');
  await captureAfterText(app, 'appointments.offices.prompt.title', 'booking-requirements');
});

for (const [login, dayIndex, textKey, name] of [
  ['zhiming', 0, 'unmet', 'booking-no-permit'],
  ['beginner', 0, 'unmet', 'booking-permit-too-new'],
  ['learner', 0, 'met', 'booking-eligible'],
  ['learner', -1, 'unmet', 'booking-permit-expired'],
]) {
  test(name, async ({ app }) => {
    await grantLocation(app);
    await app.signIn(login);
    await app.openPath('appointments');
    await openBookingForm(app, 'licence_car');
    await selectOpenSlot(app, dayIndex);
    await captureAfterText(app, `appointments.requirements.${textKey}`, name);
  });
}

test('booking for another vehicle without a reply', async ({ app, page }) => {
  const { member, plate } = await signInWithVehicle(app);
  const otherVehicle = await insertVehicle(member, {
    plate: `Z${plate.slice(1)}`,
    kind: 'motorcycle',
    nextInspection: getRelativeDate(18),
  });
  const { appointment } = await insertBooking(member, { type: 'inspection', plate, office: SHILIN_OFFICE });
  await app.openPath(`inspection-booking?plate=${otherVehicle.plate}&kind=motorcycle&replacesId=${appointment.id}`);
  await selectOpenSlot(app, 2);
  await openReview(app);
  await app.captureScreen('booking-vehicle-change');
  await app.interceptApi('/appointments', 'fail');
  await app.pressButton('appointments.booking.confirm');
  await captureAfterText(app, 'errors.outcome_rechecking', 'booking-rechecking');
  await captureAfterText(app, 'errors.outcome_unknown', 'booking-outcome-unknown');
});

test('cancelling a changed appointment', async ({ app }) => {
  const { member } = await signInWithVehicle(app);
  const { appointment } = await insertBooking(member, { office: SHILIN_OFFICE });
  await app.openPath(`appointments/${appointment.id}`);
  await app.pressButton('appointments.cancellation.cancel');
  await bookSlot(member, await insertSlot(SHILIN_OFFICE, { slotStart: getSlotStart(6) }), {
    replacesId: appointment.id,
  });
  await app.pressButton('appointments.cancellation.confirm');
  await captureAfterText(app, 'appointments.replacement.title', 'appointment-replaced');
});

test('booking a slot that fills up', async ({ app, page }) => {
  const { member } = await signInWithVehicle(app);
  const { appointment } = await insertBooking(member, { office: LONG_NAMED_OFFICE });
  const slot = await insertSlot(LONG_NAMED_OFFICE, { slotStart: getSlotStartInHours(1), capacity: 1 });
  await app.openPath(`appointments/${appointment.id}`);
  await app.pressButton('appointments.changeTime');
  await page
    .getByRole('radio', { name: /^\d\d:\d\d/, disabled: false })
    .first()
    .click();
  await app.captureScreen('booking-change');
  await openReview(app);
  await bookSlot(await insertPerson(), slot);
  await app.pressButton('appointments.booking.confirm');
  await captureAfterText(app, 'errors.slot_full', 'booking-slot-full');
});

test('appointments', async ({ app, page }) => {
  const { member, plate } = await signInWithVehicle(app);
  const insertMemberBooking = (fields) => insertBooking(member, { office: SHILIN_OFFICE, ...fields });
  for (const status of ['attended', 'no_show']) {
    await recordAttendance((await insertMemberBooking({ slotStart: getSlotStartInHours(1) })).appointment, status);
  }
  const withdrawnBooking = await insertMemberBooking({
    type: 'bus_training',
    office: LONG_NAMED_OFFICE,
    slotStart: getSlotStart(9),
  });
  await withdrawSlot(withdrawnBooking.slot);
  const imminentBooking = await insertMemberBooking({ slotStart: getSlotStartInHours(20) });
  await insertMemberBooking({ type: 'inspection', plate, slotStart: getSlotStart(20, '11:00') });

  await app.openPath('appointments');
  await captureAfterText(app, 'appointments.states.slot_withdrawn.label', 'appointments');
  await page.getByText(plate).filter({ visible: true }).click();
  await captureAfterText(app, 'appointments.requiredItems', 'appointment');
  await app.pressButton('appointments.cancellation.cancel');
  await app.captureScreen('appointment-cancel');
  await app.openPath('appointments?tab=past');
  await captureAfterText(app, 'appointments.states.attended.label', 'appointments-past');
  await app.openPath(`appointments/${imminentBooking.appointment.id}`);
  await captureAfterText(app, 'appointments.cancellation.closed', 'appointment-imminent');
  await app.openPath(`appointments/${withdrawnBooking.appointment.id}`);
  await captureAfterText(app, 'appointments.bookAgain', 'appointment-withdrawn');
});

test('appointments and vehicles empty', async ({ app }) => {
  await app.signIn(await insertPerson());
  await app.pressButton('home.tiles.Appointments');
  await captureAfterText(app, 'appointments.upcoming.emptyTitle', 'appointments-empty');
  await app.pressControl('tab', 'appointments.past.tab');
  await captureAfterText(app, 'appointments.past.emptyTitle', 'appointments-past-empty');
  await app.openPath('inspection-booking');
  await captureAfterText(app, 'appointments.inspection.noVehicle', 'booking-no-vehicle');
});

for (const [name, apiPath, linkPath, textKey, errorKey] of [
  ['appointments', '/appointments', 'appointments', 'appointments.newBooking', 'appointments.loadError'],
  ['booking', '/slots', 'inspection-booking', 'appointments.offices.choose', 'appointments.slots.loadError'],
]) {
  test(`${name} loading and error`, async ({ app }) => {
    await app.signIn('yijun');
    await app.interceptApi(apiPath, 'hang');
    await app.openPath(linkPath);
    await captureAfterText(app, textKey, `${name}-loading`);
    await app.interceptApi(apiPath, 'fail');
    await app.openPath(linkPath);
    await captureAfterText(app, errorKey, `${name}-error`);
  });
}
