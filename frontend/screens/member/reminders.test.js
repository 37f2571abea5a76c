import { act, screen, waitFor } from '@testing-library/react-native';
import { expireSession } from '../../stores/sessionStore';
import { insertBooking } from '../../tests/support/appointments';
import { setPaymentOutcome } from '../../tests/support/paymentPage';
import { getRelativeDate, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';
import { createTestNotifications } from '../../tests/support/testNotifications';
import { pressButton, pressSwitch, submitGuestForm } from '../../tests/support/userActions';

const SCHEDULED_SCREENS = ['Tickets', 'Tickets', 'Member'];

const listReminderScreens = ({ notifications }) => notifications.reminders.map(({ target }) => target.screen);

const waitForReminderScreens = (device, expectedScreens) =>
  waitFor(() => expect(listReminderScreens(device)).toEqual(expectedScreens));

/** Waits until two reminders of a ticket and one of the birthday are scheduled. */
async function renderWithReminders(path) {
  const member = await insertPerson();
  await insertTicket(member, { dueDate: getRelativeDate(20) });
  const device = await renderApp({ member, path });
  await waitForReminderScreens(device, SCHEDULED_SCREENS);
  return device;
}

it('puts no personal detail in the text', async () => {
  const { notifications } = await renderWithReminders();

  expect(notifications.reminders).toMatchObject([
    { title: 'Payment reminder', body: 'A payment is due in 3 days. Open Luban to see it.' },
    { title: 'Payment reminder', body: 'A payment is due today. Open Luban to see it.' },
    { title: 'Happy birthday', body: 'Wishing you a year of safe journeys.' },
  ]);
});

it("cancels a ticket's reminders when it is paid", async () => {
  const device = await renderWithReminders('checkout');
  setPaymentOutcome(device, 'succeeded');

  await pressButton(/^Pay /);

  await waitForReminderScreens(device, ['Member']);
});

it("cancels an appointment's reminder when it is cancelled", async () => {
  const member = await insertPerson();
  const { appointment } = await insertBooking(member);
  const device = await renderApp({ member, path: `appointments/${appointment.id}` });
  await waitForReminderScreens(device, ['Appointments', 'Member']);

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel it');

  await waitForReminderScreens(device, ['Member']);
});

it('cancels the reminders when their switch is turned off', async () => {
  const device = await renderWithReminders('settings');

  await pressSwitch(/^Reminders/);

  await waitForReminderScreens(device, []);
});

it('cancels the reminders at sign-out', async () => {
  const device = await renderWithReminders('settings');

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitForReminderScreens(device, []);
});

it('cancels the reminders when another person signs in', async () => {
  const device = await renderWithReminders('sign-in');

  await submitGuestForm(await insertPerson());

  await waitForReminderScreens(device, []);
});

it('keeps the reminders when the session expires', async () => {
  const device = await renderWithReminders();

  await act(expireSession);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(listReminderScreens(device)).toEqual(SCHEDULED_SCREENS);
});

it("schedules a guest's reminders", async () => {
  const guest = await insertPerson();
  await insertTicket(guest, { dueDate: getRelativeDate(20) });

  const device = await renderApp({ guest });

  await waitForReminderScreens(device, ['Tickets', 'Tickets']);
});

it('offers a guest the notification permission on Me', async () => {
  const notifications = createTestNotifications({ permission: 'undecided' });
  await renderApp({ guest: await insertPerson(), path: 'member', device: { notifications } });

  await pressButton('Turn on notifications');

  expect(notifications.requestPermission).toHaveBeenCalled();
});
