import { act, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { openScreen } from '../../navigation/navigationRef';
import { getSlotStart, insertBooking, withdrawSlot } from '../../tests/support/appointments';
import { insertVehicle } from '../../tests/support/driverRecords';
import { insertMessage, requestAsMember } from '../../tests/support/members';
import { getRelativeDate, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, setOnline } from '../../tests/support/renderApp';
import { createTestCalendar } from '../../tests/support/testCalendar';
import { pressButton } from '../../tests/support/userActions';

const getMidnight = (dayOffset) => new Date(getSlotStart(dayOffset, '00:00'));

async function addToCalendar() {
  await pressButton('Add to calendar');
  await screen.findByRole('button', { name: 'In your calendar', disabled: false });
}

/** A reconnection refetches the summary, as a push or a return to the foreground does. */
async function refetchOnHome(device) {
  await act(() => openScreen('Home'));
  await setOnline(device, false);
  await setOnline(device, true);
}

/** The first release wrote one-hour events whose notes end with a link without a key. */
async function insertFirstReleaseEvent(calendar, link, startAt) {
  await calendar.requestPermission();
  await calendar.createEvent({ startDate: new Date(startAt), endDate: addHours(startAt, 1), notes: `Text\n\n${link}` });
}

describe("the event of the authority's message", () => {
  async function setUpAddedEvent() {
    const member = await insertPerson();
    const message = await insertMessage(member, { eventStart: getSlotStart(7) });
    const device = await renderApp({ member, path: `messages/${message.id}` });
    await addToCalendar();

    async function correctMessage(changes) {
      await insertMessage(member, { ...message, ...changes });
      await refetchOnHome(device);
    }
    return { calendar: device.calendar, device, member, correctMessage };
  }

  it('moves when its correction arrives', async () => {
    const { calendar, correctMessage } = await setUpAddedEvent();

    await correctMessage({ eventStart: getSlotStart(14) });

    await waitFor(() => expect(calendar.events).toMatchObject([{ startDate: new Date(getSlotStart(14)) }]));
  });

  it("takes a corrected text and keeps the user's own notes", async () => {
    const { calendar, correctMessage } = await setUpAddedEvent();
    calendar.events[0].notes += '\nTake bus 216';

    await correctMessage({ bodyEn: 'Now in room 2.' });

    await waitFor(() => expect(calendar.events[0].notes).toMatch(/^Now in room 2\.\n\nluban:\S+\nTake bus 216$/));
  });

  it('is deleted when eventStart is cleared', async () => {
    const { calendar, correctMessage } = await setUpAddedEvent();

    await correctMessage({ eventStart: null });

    await waitFor(() => expect(calendar.events).toEqual([]));
  });

  it('keeps the time that the user gave it while another event is deleted', async () => {
    const { calendar, device, member } = await setUpAddedEvent();
    const startDate = new Date(getSlotStart(7, '08:00'));
    calendar.events[0].startDate = startDate;
    const { id } = await insertMessage(member);
    await insertFirstReleaseEvent(calendar, `luban://messages/${id}`, getSlotStart(3));

    await refetchOnHome(device);

    await waitFor(() => expect(calendar.events).toMatchObject([{ startDate }]));
  });
});

describe('the event of a due date', () => {
  async function setUpTickets(ticketCount) {
    const member = await insertPerson();
    const tickets = await Promise.all(
      Array.from({ length: ticketCount }, () => insertTicket(member, { dueDate: getRelativeDate(20) })),
    );
    const device = await renderApp({ member });
    const { items: messages } = await requestAsMember('/messages');
    return { calendar: device.calendar, device, member, tickets, messages };
  }

  const openMessage = ({ id }) => act(() => openScreen('MessageDetail', { messageId: id }));

  it('is shared by two messages', async () => {
    const { messages } = await setUpTickets(2);
    await openMessage(messages[0]);
    await addToCalendar();
    await act(() => openScreen('Home'));

    await openMessage(messages[1]);

    expect(await screen.findByRole('button', { name: 'In your calendar' })).toBeOnTheScreen();
  });

  it('is deleted when the ticket is paid', async () => {
    const { calendar, device, member, tickets, messages } = await setUpTickets(1);
    await openMessage(messages[0]);
    await addToCalendar();

    await insertTicket(member, { ...tickets[0], paidAt: getRelativeDate(0) });
    await refetchOnHome(device);

    await waitFor(() => expect(calendar.events).toEqual([]));
  });

  it('replaces the two events that the first release made', async () => {
    const { calendar, device, messages } = await setUpTickets(2);
    for (const { id, eventStart } of messages) {
      await insertFirstReleaseEvent(calendar, `luban://messages/${id}`, eventStart);
    }

    await refetchOnHome(device);

    await waitFor(() => expect(calendar.events).toMatchObject([{ startDate: getMidnight(20), isAllDay: true }]));
  });
});

describe('an event from the first release', () => {
  async function insertBookingEvent(calendar, person, fields) {
    const { appointment, slot } = await insertBooking(person, fields);
    await insertFirstReleaseEvent(calendar, `luban://appointments/${appointment.id}`, appointment.slotStart);
    return { appointment, slot };
  }

  it('is recognised on its message', async () => {
    const [member, calendar] = [await insertPerson(), createTestCalendar()];
    const { id, eventStart } = await insertMessage(member, {
      id: `講習/${member.userRef}`,
      eventStart: getSlotStart(7),
    });
    await insertFirstReleaseEvent(calendar, `luban://messages/${encodeURIComponent(id)}`, eventStart);

    await renderApp({ member, path: 'messages', device: { calendar } });
    await pressButton(/Road safety course/);

    expect(await screen.findByRole('button', { name: 'In your calendar' })).toBeOnTheScreen();
  });

  it('is recognised on its booking', async () => {
    const [guest, calendar] = [await insertPerson(), createTestCalendar()];
    const { appointment } = await insertBookingEvent(calendar, guest);

    await renderApp({ guest, path: `appointments/${appointment.id}`, device: { calendar } });

    expect(await screen.findByRole('button', { name: 'In your calendar' })).toBeOnTheScreen();
  });

  it('is deleted at launch if its booking was withdrawn and booked again', async () => {
    const [guest, calendar] = [await insertPerson(), createTestCalendar()];
    await withdrawSlot((await insertBookingEvent(calendar, guest)).slot);
    await insertBooking(guest);

    await renderApp({ guest, device: { calendar } });

    await waitFor(() => expect(calendar.events).toEqual([]));
  });

  it('is deleted at launch if its vehicle was scrapped', async () => {
    const [member, calendar] = [await insertPerson(), createTestCalendar()];
    const vehicle = await insertVehicle(member);
    await insertBookingEvent(calendar, member, { type: 'inspection', plate: vehicle.plate });
    await insertVehicle(member, { ...vehicle, voidedAt: getRelativeDate(0) });

    await renderApp({ member, device: { calendar } });

    await waitFor(() => expect(calendar.events).toEqual([]));
  });

  it("stays if it is another person's", async () => {
    const [guest, calendar] = [await insertPerson(), createTestCalendar()];
    await insertBookingEvent(calendar, await insertPerson());
    const [otherEvent] = calendar.events;
    await withdrawSlot((await insertBookingEvent(calendar, guest)).slot);

    await renderApp({ guest, device: { calendar } });

    await waitFor(() => expect(calendar.events).toEqual([otherEvent]));
  });
});
