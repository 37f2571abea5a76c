import { act, fireEvent, screen } from '@testing-library/react-native';
import { Socket } from 'socket.io-client';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { addRecentCoach } from '../../stores/recentCoachStore';
import { insertCoach } from '../../tests/support/offices';
import { generateKey } from '../../tests/support/records';
import { renderApp, restartApp, setForeground, setOnline } from '../../tests/support/renderApp';
import { enterText, pressButton } from '../../tests/support/userActions';

let plate;

beforeEach(() => {
  plate = `KA-${generateKey()}`;
});

const reportCoach = (fields) => insertCoach({ plate, ...fields });

async function renderCoach(fields) {
  await reportCoach(fields);
  const device = await renderApp({ path: `coaches/${plate}` });
  await screen.findByText('Shanhai Coach Lines');
  return device;
}

describe('the search', () => {
  let device;

  beforeEach(async () => {
    await reportCoach();
    device = await renderApp({ path: 'coaches' });
  });

  it('opens a coach whose plate is typed in lower case without the hyphen', async () => {
    await enterText('Search by plate', plate.replace('-', '').toLowerCase());
    await pressButton(/Shanhai Coach Lines/);

    expect(await screen.findByLabelText('Speed, 60 km/h')).toBeOnTheScreen();
  });

  it('finds a plate that is typed with a space', async () => {
    await enterText('Search by plate', plate.replace('-', ' '));

    expect(await screen.findByText(plate)).toBeOnTheScreen();
  });

  it('removes a coach at once when the text no longer matches it', async () => {
    await enterText('Search by plate', plate);
    await screen.findByText(plate);

    await enterText('Search by plate', 'ZZZ');

    expect(screen.queryByText(plate)).toBeNull();
  });

  it('says that nothing matches text that is longer than any plate', async () => {
    await enterText('Search by plate', 'Z'.repeat(50));

    expect(await screen.findByText('No coach with that plate')).toBeOnTheScreen();
  });

  it('keeps recent searches across a restart', async () => {
    await enterText('Search by plate', plate);
    await pressButton(/Shanhai Coach Lines/);

    await restartApp(device, { path: 'coaches' });

    expect(await screen.findByText(plate)).toBeOnTheScreen();
  });

  it('clears recent searches', async () => {
    await act(async () => addRecentCoach({ plate, operator: '山海通運' }));

    await pressButton('Clear');

    expect(await screen.findByText('Check before you board')).toBeOnTheScreen();
  });
});

it('leads from a link with an unknown plate to the search', async () => {
  await renderApp({ path: `coaches/${plate}` });

  await pressButton('Search for a coach');

  expect(await screen.findByLabelText('Search by plate')).toBeOnTheScreen();
});

describe('a coach', () => {
  it('moves when a new report arrives', async () => {
    await renderCoach({ lat: 25.05, lng: 121.52 });

    await reportCoach({ lat: 25.07, lng: 121.55 });

    expect(await screen.findByRole('button', { value: { text: '25.07, 121.55' } })).toBeOnTheScreen();
  });

  it('keeps a newer report when an older response arrives late', async () => {
    const olderReport = await reportCoach({ speedKmh: 20, reportedAt: new Date(Date.now() - 1000).toISOString() });
    await renderCoach({ speedKmh: 90 });

    jest.spyOn(api, 'get').mockResolvedValueOnce(olderReport);
    await queryClient.refetchQueries({ queryKey: ['coaches'] });

    expect(queryClient.getQueryData(['coaches', 'detail', plate]).speedKmh).toBe(90);
  });

  it('closes its socket in the background', async () => {
    await renderCoach();
    const disconnectSpy = jest.spyOn(Socket.prototype, 'disconnect');

    await setForeground(false);

    expect(disconnectSpy).toHaveBeenCalledTimes(1);
  });

  it('catches up on return from the background', async () => {
    await renderCoach({ speedKmh: 60 });
    await setForeground(false);
    await reportCoach({ speedKmh: 95 });

    await setForeground(true);

    expect(await screen.findByText('95 km/h')).toBeOnTheScreen();
  });

  it('says that a position of three minutes ago is out of date', async () => {
    await renderCoach({ reportedAt: new Date(Date.now() - 3 * 60_000).toISOString() });

    expect(screen.getByRole('alert', { name: /^This position is out of date/ })).toBeOnTheScreen();
  });

  it('is not shown as live while offline', async () => {
    const device = await renderCoach();

    await setOnline(device, false);

    expect(await screen.findByText('Not live')).toBeOnTheScreen();
  });

  it.each([
    [{ inspectionValid: false }, "This coach's inspection has lapsed"],
    [{ insuranceValid: false }, "This coach's insurance has lapsed"],
    [{ inspectionValid: false, insuranceValid: false }, "This coach's inspection and insurance have lapsed"],
  ])('warns about %j', async (fields, expectedText) => {
    await renderCoach(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('has no warning when it is live and valid', async () => {
    await renderCoach();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('offers to follow again after the user touches the map', async () => {
    await renderCoach();

    await fireEvent(screen.getByTestId('map'), 'touchStart');

    expect(screen.getByRole('button', { name: 'Follow the coach' })).toBeOnTheScreen();
  });
});
