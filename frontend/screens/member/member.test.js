import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { insertLicence, insertVehicle } from '../../tests/support/driverRecords';
import { getRelativeDate, insertForeignResident, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, restartApp, setServerFault } from '../../tests/support/renderApp';
import { createTestNotifications } from '../../tests/support/testNotifications';
import { pressButton, pressTab, submitMemberForm } from '../../tests/support/userActions';

it("shows the server's status for a licence whose printed date has passed", async () => {
  const member = await insertPerson();
  await insertLicence(member, { expiresAt: '2015-07-02', status: 'valid' });

  await renderApp({ member, path: 'member' });

  expect(await screen.findByLabelText(/^Car licence, Valid/)).toBeOnTheScreen();
});

it("lists the member's vehicles", async () => {
  const member = await insertPerson();
  const { plate } = await insertVehicle(member);

  await renderApp({ member, path: 'member' });

  expect(await screen.findByText(plate)).toBeOnTheScreen();
});

it('leads from a notice to the screen that resolves it', async () => {
  const member = await insertPerson();
  await insertTicket(member, { offenceEn: 'Illegal parking', dueDate: getRelativeDate(-2) });
  await renderApp({ member, path: 'member' });

  await pressButton(/overdue/);

  expect(await screen.findByText('Illegal parking')).toBeOnTheScreen();
});

it('shows a foreign resident no licences, vehicles or inspection booking', async () => {
  const member = await insertForeignResident();

  await renderApp({ member, path: 'member' });

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
  expect(screen.queryByText(/licence|My vehicles|inspection/)).not.toBeOnTheScreen();
});

it('points a foreign resident to the website for licences and vehicles', async () => {
  await renderApp({ member: await insertForeignResident(), path: 'member' });

  await pressButton(/^Licences and vehicles/);

  expect(navigationRef.getCurrentRoute().name).toBe('RestrictionNotice');
});

it('loads the records on retry after a server error', async () => {
  await renderApp({ member: await insertPerson() });
  await setServerFault({ mode: 'fail' });
  await pressTab('Me');
  await screen.findByText("We couldn't load your records");
  await setServerFault({ mode: 'none' });

  await pressButton('Try again');

  expect(await screen.findByText('No vehicles in your name')).toBeOnTheScreen();
});

it('offers a guest member sign-in', async () => {
  const member = await insertPerson();
  await renderApp({ guest: member, path: 'member' });

  await pressButton(/See your licences/);
  await submitMemberForm(member);

  expect(await screen.findByRole('heading', { name: 'My vehicles' })).toBeOnTheScreen();
});

describe('the notification prompt', () => {
  async function renderUndecided() {
    const notifications = createTestNotifications({ permission: 'undecided' });
    const device = await renderApp({ member: await insertPerson(), path: 'member', device: { notifications } });
    await screen.findByText('Never miss a deadline');
    return device;
  }

  it('requests permission only after the user accepts the reason', async () => {
    const { notifications } = await renderUndecided();
    expect(notifications.requestPermission).not.toHaveBeenCalled();

    await pressButton('Turn on notifications');

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('stays dismissed after a restart', async () => {
    const device = await renderUndecided();
    await pressButton('Not now');

    await restartApp(device, { path: 'member' });

    await screen.findByRole('heading', { name: 'My vehicles' });
    expect(screen.queryByText('Never miss a deadline')).not.toBeOnTheScreen();
  });
});
