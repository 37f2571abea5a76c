import { authorityClient, putRecords } from '../../frontend/tests/support/records';
import { test } from '../support/fixtures';
import { setLocationState } from '../support/location';

const STALE_OFFICE_ID = '25';

// The test server has no simulator, so the seed's counts would be out of date.
test.beforeEach(async () => {
  const { data } = await authorityClient.get('/offices');
  const updatedAt = new Date().toISOString();
  const liveOffices = data.items.filter(({ id }) => id !== STALE_OFFICE_ID);
  await putRecords(
    'counters',
    liveOffices.flatMap(({ id, counters }) => counters.map((counter) => ({ ...counter, officeId: id, updatedAt }))),
  );
});

test('office list, map, search and offline', async ({ app, context }) => {
  await setLocationState(app, 'granted');
  await app.openPath('offices');
  await app.waitForText('location.distance', { distance: '' });
  await app.captureScreen('offices');
  await app.pressControl('tab', 'offices.views.map');
  await app.captureScreen('offices-map');
  await app.pressControl('tab', 'offices.views.list');
  await app.fillField('offices.search', 'Neihu');
  await app.captureScreen('offices-area');
  await app.fillField('offices.search', '東區');
  await app.captureScreen('offices-area-choice');
  await app.fillField('offices.search', 'Tokyo');
  await app.captureScreen('offices-empty');
  await app.fillField('offices.search', '基隆');
  await context.setOffline(true);
  await app.captureScreen('offices-offline');
});

test('office map without a position', async ({ app, page }) => {
  await app.openPath('offices');
  await app.pressControl('tab', 'offices.views.map');
  await page.getByTestId('map').waitFor();
  await app.captureScreen('offices-map-island');
});

for (const [name, officeId, textKey] of [
  ['office', '20', 'offices.detail.queues'],
  ['office-stale', STALE_OFFICE_ID, 'offices.noLiveCounts'],
  ['office-not-found', 'unknown', 'offices.detail.notFound'],
]) {
  test(name, async ({ app }) => {
    await setLocationState(app, 'granted');
    await app.openPath(`offices/${officeId}`);
    await app.waitForText(textKey);
    await app.captureScreen(name);
  });
}

test('offices loading and error', async ({ app }) => {
  await app.interceptApi('/offices', 'hang');
  await app.openPath('offices');
  await app.waitForText('offices.captions.list');
  await app.captureScreen('offices-loading');
  await app.interceptApi('/offices', 'fail');
  await app.openPath('offices');
  await app.waitForText('offices.loadError');
  await app.captureScreen('offices-error');
});
