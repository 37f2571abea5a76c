import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { api } from '../../services/api';
import { generateRemotePosition, insertOffice, reportCounter } from '../../tests/support/offices';
import { renderApp, setForeground } from '../../tests/support/renderApp';
import { createTestLocation } from '../../tests/support/testLocation';
import { enterText, pressButton, pressOption, pressSegment, pressTab } from '../../tests/support/userActions';

const MINUTE_MS = 60_000;

const getPastTimestamp = (minuteCount) => new Date(Date.now() - minuteCount * MINUTE_MS).toISOString();

let position;
let office;

beforeEach(async () => {
  position = generateRemotePosition();
  office = await insertOffice({ ...position, lat: position.lat + 0.01 });
});

const renderOffices = () => renderApp({ path: 'offices', device: { location: createTestLocation({ position }) } });
const findCard = ({ nameEn }) => screen.findByRole('button', { name: new RegExp(`^${nameEn}, .* km`) });

describe('the list', () => {
  it('puts the nearest office first, with its distance and its queue', async () => {
    await insertOffice({ ...position, lat: position.lat + 0.05 });
    await reportCounter(office, { waiting: 12 });

    await renderOffices();
    await findCard(office);

    expect(screen.getAllByRole('button', { name: / km/ })[0]).toHaveAccessibleName(
      `${office.nameEn}, 1.1 km, Licences 12 waiting`,
    );
  });

  it.each([
    [4, /Licences 0 waiting$/],
    [6, /Live queues unavailable$/],
  ])('shows a count of zero that is %i minutes old as %s', async (minuteCount, expectedName) => {
    await reportCounter(office, { waiting: 0, updatedAt: getPastTimestamp(minuteCount) });

    await renderOffices();

    expect(await findCard(office)).toHaveAccessibleName(expectedName);
  });

  it('marks one outdated counter beside a live one', async () => {
    await reportCounter(office, { name: 'A', nameEn: 'Licences', waiting: 3 });
    await reportCounter(office, { name: 'B', nameEn: 'Fines', waiting: 0, updatedAt: getPastTimestamp(6) });

    await renderOffices();

    expect(await findCard(office)).toHaveAccessibleName(/Licences 3 waiting, Fines No data$/);
  });

  it('lists the offices nearest to a searched district', async () => {
    const nearbyOffice = await insertOffice({ lat: 24.36, lng: 120.59 });
    await renderApp({ path: 'offices' });
    await enterText('Search by name or area', '大安區');

    await pressOption('Taichung City');

    expect(screen.getByText("Offices near Da'an Dist., Taichung City")).toBeOnTheScreen();
    expect(await findCard(nearbyOffice)).toHaveAccessibleName(/, 0\.\d km/);
  });

  it('keeps only the offices that match the search', async () => {
    const otherOffice = await insertOffice();
    await renderOffices();

    await enterText('Search by name or area', otherOffice.name);

    await findCard(otherOffice);
    expect(screen.queryByText(office.nameEn)).toBeNull();
  });
});

it('shows the card of the marker that is pressed on the map', async () => {
  const otherOffice = await insertOffice();
  await reportCounter(otherOffice, { waiting: 21 });
  await renderOffices();
  await pressSegment('Map');

  await pressButton(`${otherOffice.nameEn}, 21 waiting`);

  expect(await findCard(otherOffice)).toBeOnTheScreen();
});

describe('the details', () => {
  beforeEach(() => renderApp({ path: `offices/${office.id}` }));

  it('call the office', async () => {
    await pressButton('Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:0228314155');
  });

  it("open directions to the Chinese address in the platform's maps app", async () => {
    await pressButton('Directions');

    const url = new URL(Linking.openURL.mock.lastCall[0]);
    expect(url.host).toBe(Platform.select({ ios: 'maps.apple.com', android: 'www.google.com' }));
    expect([...url.searchParams.values()]).toContain(office.address);
  });
});

describe('polling', () => {
  let requestSpy;

  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  beforeEach(async () => {
    // Real HTTP requests need real timers.
    requestSpy = jest.spyOn(api, 'get').mockResolvedValue({ items: [] });
    jest.useFakeTimers();
    await renderApp({ path: 'offices' });
    await screen.findByText('No offices found');
    requestSpy.mockClear();
  });

  it('refetches every 60 seconds', async () => {
    await advanceTime(2 * MINUTE_MS);

    expect(requestSpy.mock.calls).toEqual([['/offices'], ['/offices']]);
  });

  it.each([
    ['on another tab', () => pressTab('Home')],
    ['in the background', () => setForeground(false)],
  ])('stops %s', async (title, leaveScreen) => {
    await leaveScreen();

    await advanceTime(2 * MINUTE_MS);

    expect(requestSpy).not.toHaveBeenCalled();
  });
});
