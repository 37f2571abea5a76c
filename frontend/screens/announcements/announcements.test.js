import { act, screen, waitFor } from '@testing-library/react-native';
import { api } from '../../services/api';
import { generateRemotePosition, insertAnnouncement, insertOffice } from '../../tests/support/offices';
import {
  advanceDeviceTime,
  readAsyncStorage,
  renderApp,
  restartApp,
  setForeground,
  setOnline,
} from '../../tests/support/renderApp';
import { createTestLocation } from '../../tests/support/testLocation';
import { pressButton, pressOption } from '../../tests/support/userActions';

let requestSpy;
let position;
let office;
let announcement;

beforeEach(async () => {
  requestSpy = jest.spyOn(api, 'get');
  position = generateRemotePosition();
  office = await insertOffice(position);
  announcement = await insertAnnouncement(office);
});

const renderHome = (locationOptions) => renderApp({ device: { location: createTestLocation(locationOptions) } });

describe('with a position', () => {
  it('opens an announcement, which leads to its office', async () => {
    await renderHome({ position });

    await pressButton(new RegExp(announcement.titleEn));
    await screen.findByText(announcement.bodyEn);
    await pressButton(/Queues, opening hours and directions/);

    expect(await screen.findByRole('heading', { name: office.nameEn })).toBeOnTheScreen();
  });

  it('makes one request, with the position rounded', async () => {
    await renderHome({ position: { lat: position.lat + 0.0031, lng: position.lng - 0.0042 } });
    await screen.findByText(announcement.titleEn);

    expect(requestSpy.mock.calls).toEqual([['/announcements', { params: position }]]);
  });

  it('saves the list without the position', async () => {
    const device = await renderHome({ position: { lat: 63.4321, lng: -151.8765 } });
    await screen.findByText('No office within 20 km');

    await restartApp(device);

    expect(await readAsyncStorage()).toContain('nearestOffice');
    expect(await readAsyncStorage()).not.toMatch(/63\.4|151\.8/);
  });

  it('names the nearest office when none is within 20 km', async () => {
    await renderHome({ position: { ...position, lat: position.lat + 0.2 } });

    expect(await screen.findByText(`The nearest is ${office.nameEn}, about 22 km away.`)).toBeOnTheScreen();
  });

  it('follows the phone to another place', async () => {
    const device = await renderHome({ position: generateRemotePosition() });
    await screen.findByText('No office within 20 km');

    await setForeground(false);
    device.location.getPosition.mockResolvedValue(position);
    await advanceDeviceTime(60_000);
    await setForeground(true);

    expect(await screen.findByText(announcement.titleEn)).toBeOnTheScreen();
  });

  it('shows the cached list with its fetch time when offline and without a position', async () => {
    const device = await renderHome({ position });
    await screen.findByText(announcement.titleEn);

    device.location.getPosition.mockRejectedValue(new Error('No signal'));
    await restartApp(device);
    await setOnline(device, false);

    expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByText(announcement.titleEn)).toBeOnTheScreen();
  });
});

describe('without a position', () => {
  it('gives the reason before it prompts', async () => {
    const device = await renderHome({ position, permission: 'undecided' });

    await screen.findByText(/^We use your approximate location/);

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('shows announcements once the user allows location', async () => {
    await renderHome({ position, permission: 'undecided', promptResult: 'granted' });

    await pressButton('Use my location');

    expect(await screen.findByText(announcement.titleEn)).toBeOnTheScreen();
  });

  it('shows the region picker once the user declines', async () => {
    await renderHome({ position, permission: 'undecided', promptResult: 'blocked' });

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'City' })).toBeOnTheScreen();
  });

  it.each([
    [{ permission: 'blocked' }, 'openAppSettings'],
    [{ isServiceEnabled: false }, 'openServiceSettings'],
  ])('leads from %j to %s', async (locationOptions, expectedMethod) => {
    const device = await renderHome(locationOptions);

    await pressButton('Open phone settings');

    await waitFor(() => expect(device.location[expectedMethod]).toHaveBeenCalled());
  });

  it('prompts again when Android only reports the permission as blocked', async () => {
    const position = generateRemotePosition();
    const device = await renderHome({ position, permission: 'blocked', promptResult: 'granted' });

    await pressButton('Open phone settings');

    await waitFor(() => expect(device.location.getPosition).toHaveBeenCalled());
    expect(device.location.openAppSettings).not.toHaveBeenCalled();
  });

  it("notices a permission that was granted in the phone's settings", async () => {
    const device = await renderHome({ position, permission: 'blocked' });
    await screen.findByText('Choose your area');

    await setForeground(false);
    device.location.getPermission.mockResolvedValue('granted');
    await setForeground(true);

    expect(await screen.findByText(announcement.titleEn)).toBeOnTheScreen();
  });

  it('shows the region picker when locating times out', async () => {
    jest.useFakeTimers();

    await renderHome({ position: new Promise(() => {}) });

    expect(await screen.findByText("We couldn't find your location")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'City' })).toBeOnTheScreen();
  });
});

describe('after locating has failed', () => {
  let location;
  let resolvePosition;

  beforeEach(async () => {
    location = createTestLocation({ position: new Promise((resolve) => (resolvePosition = resolve)) });
    location.getPosition.mockRejectedValueOnce(new Error('No signal'));
    await renderApp({ device: { location } });
    await screen.findByText("We couldn't find your location");
  });

  afterEach(() => act(async () => resolvePosition(position)));

  it('keeps the region picker during an automatic retry', async () => {
    await setForeground(false);

    await setForeground(true);

    await waitFor(() => expect(location.getPosition).toHaveBeenCalledTimes(2));
    expect(screen.getByRole('button', { name: 'City' })).toBeOnTheScreen();
  });

  it('shows progress during a retry that the user requested', async () => {
    await pressButton('Locate me again');

    expect(await screen.findByText('Locating…')).toBeOnTheScreen();
  });
});

describe('a chosen region', () => {
  beforeEach(async () => {
    const wuqiuOffice = await insertOffice({ id: 'wuqiu', lat: 24.99, lng: 119.45 });
    await insertAnnouncement(wuqiuOffice, { id: 'wuqiu', titleEn: 'Ferry delayed' });
  });

  async function selectWuqiu(buttonName) {
    await pressButton(buttonName);
    await pressOption('Kinmen County');
    await pressOption('Wuqiu Township');
    await screen.findByText('Ferry delayed');
  }

  it('is remembered after a restart', async () => {
    const device = await renderHome({ permission: 'denied' });
    await selectWuqiu('City');

    await restartApp(device);

    expect(await screen.findByRole('button', { name: 'Change area: Wuqiu Township' })).toBeOnTheScreen();
  });

  it("replaces the phone's position until the user switches back", async () => {
    await renderHome({ position });
    await selectWuqiu('Change area: My location');

    await pressButton('Change area: Wuqiu Township');
    await pressButton('Use my location');

    expect(await screen.findByText(announcement.titleEn)).toBeOnTheScreen();
  });

  it('is not requested at startup once the user has switched back', async () => {
    const device = await renderHome({ position });
    await selectWuqiu('Change area: My location');
    await pressButton('Change area: Wuqiu Township');
    await pressButton('Use my location');
    await screen.findByText(announcement.titleEn);
    requestSpy.mockClear();

    await restartApp(device, { elapsedMs: 60_000 });

    await waitFor(() => expect(requestSpy).toHaveBeenCalled());
    expect(requestSpy.mock.calls).toEqual([['/announcements', { params: position }]]);
  });
});
