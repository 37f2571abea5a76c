import { screen, waitFor } from '@testing-library/react-native';
import { insertMessage, requestAsMember } from '../support/members';
import { insertPerson } from '../support/records';
import { renderApp, restartApp, setDeviceTime } from '../support/renderApp';
import { pressButton, pressTab } from '../support/userActions';

it('acceptance 10: shows the birthday screen once on the birthday', async () => {
  const member = await insertPerson({ name: '陳怡君', birthDate: '1989-07-02' });
  setDeviceTime('2025-07-02T00:30:00+08:00');
  const device = await renderApp({ member });

  await pressTab('Me');
  expect(await screen.findByRole('heading', { name: 'Happy birthday, 怡君' })).toBeOnTheScreen();
  await pressButton('Thank you');
  await screen.findByRole('heading', { name: 'To do' });
  await restartApp(device, { path: 'member' });

  expect(await screen.findByText('Happy birthday, 怡君')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Thank you' })).not.toBeOnTheScreen();
});

it('acceptance 11: adds a message to the calendar and flags it', async () => {
  const member = await insertPerson();
  const { id } = await insertMessage(member, {
    titleEn: 'Road safety course',
    eventStart: '2040-03-01T14:00:00+08:00',
  });
  const { calendar } = await renderApp({ member });
  await pressButton('Messages, 1 unread');
  await pressButton(/Road safety course/);

  await pressButton('Add to calendar');

  await waitFor(async () => expect(await requestAsMember(`/messages/${id}`)).toMatchObject({ addedToCalendar: true }));
  expect(calendar.events).toMatchObject([
    { title: 'Road safety course', startDate: new Date('2040-03-01T14:00:00+08:00') },
  ]);
});
