import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { queryClient } from '../../services/queryClient';
import { insertMessage, requestAsMember } from '../../tests/support/members';
import { getRelativeDate, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { createTestCalendar } from '../../tests/support/testCalendar';
import { pressButton } from '../../tests/support/userActions';

const goBack = () => act(() => navigationRef.goBack());

async function renderInbox() {
  const member = await insertPerson();
  await insertMessage(member, { titleEn: 'First notice' });
  await insertMessage(member, { titleEn: 'Second notice' });
  return renderApp({ member, path: 'messages' });
}

async function renderEventMessage(calendar, eventStart = '2040-03-01T14:00:00+08:00') {
  const member = await insertPerson();
  const message = await insertMessage(member, { eventStart });
  const device = await renderApp({ member, path: `messages/${message.id}`, device: { calendar } });
  await screen.findByText(message.bodyEn);
  return { id: message.id, device };
}

it('shows an opened message as read in the inbox', async () => {
  await renderInbox();

  await pressButton(/^Unread, First notice/);
  await goBack();

  expect(await screen.findByRole('button', { name: /^First notice/ })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: '1 unread' })).toBeOnTheScreen();
});

it('clears the bell when all messages are marked as read', async () => {
  await renderInbox();

  await pressButton('Mark all as read');
  await goBack();

  expect(await screen.findByRole('button', { name: 'Messages' })).toBeOnTheScreen();
});

it('is read-only offline', async () => {
  const device = await renderInbox();
  await screen.findByRole('button', { name: 'Mark all as read' });

  await setOnline(device, false);

  expect(screen.queryByRole('button', { name: 'Mark all as read' })).not.toBeOnTheScreen();
});

it('leads from the message about a new ticket to the tickets', async () => {
  const member = await insertPerson();
  await insertTicket(member, { offenceEn: 'Illegal parking' });
  await renderApp({ member, path: 'messages' });

  await pressButton(/You have a new ticket/);
  await pressButton('View tickets');

  expect(await screen.findByText('Illegal parking')).toBeOnTheScreen();
});

it('names the calendar event of a new ticket after its due date', async () => {
  const member = await insertPerson();
  await insertTicket(member);
  const { calendar } = await renderApp({ member, path: 'messages' });
  await pressButton(/You have a new ticket/);

  await pressButton('Add to calendar');

  await waitFor(() => expect(calendar.events).toMatchObject([{ title: 'Ticket payment due' }]));
});

it('creates one calendar event for two presses', async () => {
  const calendar = createTestCalendar();
  await renderEventMessage(calendar);

  await pressButton('Add to calendar');
  await screen.findByText('Added to your calendar');
  await pressButton(/calendar/);

  await waitFor(() => expect(calendar.requestPermission).toHaveBeenCalledTimes(2));
  await screen.findByRole('button', { name: /calendar/, disabled: false });
  expect(calendar.events).toHaveLength(1);
});

it("adds today's date without a time as an all-day event", async () => {
  const calendar = createTestCalendar();
  await renderEventMessage(calendar, getRelativeDate(0));

  await pressButton('Add to calendar');

  await waitFor(() => expect(calendar.events).toMatchObject([{ isAllDay: true }]));
});

it.each([
  ['a minute ago', () => new Date(Date.now() - 60_000).toISOString()],
  ['all day yesterday', () => getRelativeDate(-1)],
])('does not offer an event that was %s', async (_case, getEventStart) => {
  await renderEventMessage(createTestCalendar(), getEventStart());

  expect(screen.queryByRole('button', { name: 'Add to calendar' })).not.toBeOnTheScreen();
});

describe('Add to calendar while offline', () => {
  async function addOffline() {
    const { id, device } = await renderEventMessage(createTestCalendar());
    await setServerFault({ mode: 'fail', method: 'PATCH' });
    await setOnline(device, false);
    await pressButton('Add to calendar');
    await screen.findByRole('button', { name: 'In your calendar', disabled: false });
    return { id, device };
  }

  it('shows no error', async () => {
    await addOffline();

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(screen.queryByText(/went wrong|can't reach|no reply/)).not.toBeOnTheScreen();
  });

  it('flags the message on reconnection', async () => {
    const { id, device } = await addOffline();

    await setServerFault({ mode: 'none' });
    await setOnline(device, true);

    await waitFor(async () =>
      expect(await requestAsMember(`/messages/${id}`)).toMatchObject({ addedToCalendar: true }),
    );
  });
});

it('explains a refused calendar permission and leaves the message unflagged', async () => {
  const { id } = await renderEventMessage(createTestCalendar({ promptResult: 'blocked' }));

  await pressButton('Add to calendar');

  expect(await screen.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
  expect(await requestAsMember(`/messages/${id}`)).toMatchObject({ addedToCalendar: false });
});
