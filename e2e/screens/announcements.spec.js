import { test } from '../support/fixtures';
import { setLocationState } from '../support/location';

async function openHome(app, locationState) {
  await setLocationState(app, locationState);
  await app.openPath();
}

/** Keeps the section's heading at the top at each phone size. */
async function captureSection(app, name) {
  await app.page.getByRole('heading', { name: app.t('announcements.nearby'), exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '16px';
    window.addEventListener('resize', () => setTimeout(() => heading.scrollIntoView()));
  });
  await app.captureScreen(name);
}

const findFirstAnnouncement = (app) => app.page.getByRole('button', { name: /公里|km/ }).first();

for (const [locationState, status] of [
  ['undecided', 'undecided'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['disabled', 'disabled'],
  ['slow', 'unavailable'],
]) {
  test(`location ${locationState}`, async ({ app }) => {
    await openHome(app, locationState);
    await app.waitForText(`location.states.${status}.message`);
    await captureSection(app, `location-${locationState}`);
  });
}

test('announcements, offline and detail', async ({ app, context }) => {
  await openHome(app, 'granted');
  await findFirstAnnouncement(app).waitFor();
  await captureSection(app, 'announcements');
  await context.setOffline(true);
  await captureSection(app, 'announcements-offline');
  await context.setOffline(false);
  await findFirstAnnouncement(app).click();
  await app.captureScreen('announcement');
});

test('region picker and no office nearby', async ({ app, page }) => {
  await openHome(app, 'blocked');
  await app.pressButton('location.chooseRegion');
  await app.captureScreen('region-cities');
  await page.getByRole('radio', { name: /臺東縣|Taitung/ }).click();
  await app.captureScreen('region-districts');
  await page.getByRole('radio', { name: /蘭嶼|Lanyu/ }).click();
  await app.waitForText('announcements.noOfficeTitle');
  await captureSection(app, 'announcements-no-office');
});

test('announcements loading, error and empty', async ({ app, page }) => {
  await app.interceptApi('/announcements', 'hang');
  await openHome(app, 'granted');
  await captureSection(app, 'announcements-loading');
  await app.interceptApi('/announcements', 'fail');
  await app.openPath();
  await app.waitForText('announcements.loadError');
  await captureSection(app, 'announcements-error');
  await page.route('**/announcements?*', (route) => route.fulfill({ json: { items: [] } }));
  await app.pressButton('common.retry');
  await app.waitForText('announcements.emptyTitle');
  await captureSection(app, 'announcements-empty');
});
