import http from 'node:http';
import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../services/queryClient';
import { insertForeignResident, insertFuelFee, insertPerson, insertTicket } from '../../tests/support/records';
import { renderApp, restartApp, setServerFault } from '../../tests/support/renderApp';
import { createTestLocation } from '../../tests/support/testLocation';
import { pressTab } from '../../tests/support/userActions';

let member;

beforeEach(async () => {
  member = await insertPerson();
  await insertTicket(member, { amount: 900 });
  await insertFuelFee(member, { amount: 6180 });
});

it('totals tickets and fuel fees', async () => {
  await renderApp({ member });

  expect(await screen.findByText('NT$7,080')).toBeOnTheScreen();
  expect(screen.getByText('1 ticket · 1 fuel fee')).toBeOnTheScreen();
});

it('says what part of the total must be handled at a counter', async () => {
  await insertTicket(member, { amount: 2700, isPayableOnline: false });

  await renderApp({ member });

  expect(await screen.findByText('Pay NT$2,700 of it in person')).toBeOnTheScreen();
});

it('tells a foreign resident that fuel fees are not included, and where to check them', async () => {
  const resident = await insertForeignResident();
  await insertFuelFee(resident);

  await renderApp({ member: resident });

  expect(await screen.findByText('No unpaid tickets')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Fuel fees not included.*mvdis/ })).toBeOnTheScreen();
});

it('greets a guest without the masked name', async () => {
  await renderApp({ guest: member });
  await screen.findByText('NT$7,080');

  expect(screen.getByText(/^Good (morning|afternoon|evening)$/)).toBeOnTheScreen();
});

it("marks only the members' tiles for a guest", async () => {
  await renderApp({ guest: member });

  expect(await screen.findAllByHintText('For members')).toHaveLength(2);
  expect(screen.queryByHintText('On the vehicle-services website')).not.toBeOnTheScreen();
});

it('marks the tiles that a foreign resident cannot use', async () => {
  await renderApp({ member: await insertForeignResident() });

  expect(await screen.findAllByHintText('On the vehicle-services website')).toHaveLength(6);
});

it('has a new ticket as soon as Tickets does', async () => {
  await renderApp({ guest: member });
  await screen.findByText('NT$7,080');
  await insertTicket(member, { amount: 1600 });
  await pressTab(/^Tickets/);
  await screen.findByText('NT$1,600');

  await pressTab(/^Home/);

  expect(await screen.findByText('NT$8,680')).toBeOnTheScreen();
});

it('loads with two requests', async () => {
  const requestSpy = jest.spyOn(http, 'request');
  const listReadPaths = () =>
    requestSpy.mock.calls.filter(([{ method }]) => method === 'GET').map(([{ path }]) => path.split('?')[0]);

  await renderApp({
    member,
    device: { location: createTestLocation({ permission: 'granted', position: { lat: 25.04, lng: 121.56 } }) },
  });
  await waitFor(() => expect(listReadPaths()).toContain('/announcements'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(listReadPaths().sort()).toEqual(['/announcements', '/summary']);
});

it('paints from the cache after a restart, without waiting for the server', async () => {
  const device = await renderApp({ member });
  await screen.findByText('NT$7,080');
  await setServerFault({ mode: 'fail' });

  await restartApp(device);

  expect(screen.getByText('NT$7,080')).toBeOnTheScreen();
});
