import { authorityClient, putRecords } from '../../frontend/tests/support/records';
import { test } from '../support/fixtures';

// The test server has no simulator, so the seed's positions would be out of date.
test.beforeEach(async () => {
  for (const plate of ['KAA-6001', '568-TT']) {
    const { data: coach } = await authorityClient.get(`/coaches/${plate}`);
    await putRecords('coaches', [{ ...coach, lat: 25.074, lng: 121.47, reportedAt: new Date().toISOString() }]);
  }
});

test('coach search, live position and recent searches', async ({ app, page, context }) => {
  await app.openPath('coaches');
  await app.waitForText('coaches.introTitle');
  await app.captureScreen('coaches');
  await app.fillField('coaches.search', 'zzz');
  await app.waitForText('coaches.emptyTitle');
  await app.captureScreen('coaches-empty');
  await app.fillField('coaches.search', 'kaa');
  await page.getByText('KAA-6001').waitFor();
  await app.captureScreen('coaches-suggestions');
  await page.getByText('KAA-6001').click();
  await app.captureScreen('coach');
  await context.setOffline(true);
  await app.captureScreen('coach-offline');
  await context.setOffline(false);
  await app.openPath('coaches');
  await app.fillField('coaches.search', '568');
  await page.getByText('568-TT').click();
  await app.openPath('coaches');
  await app.waitForText('coaches.recent');
  await app.captureScreen('coaches-recent');
});

for (const [name, plate, textKey] of [
  ['coach-lapsed', '568-TT', 'coaches.lapseAdvice'],
  ['coach-stale', 'KAB-2078', 'coaches.detail.staleTitle'],
  ['coach-not-found', 'ZZZ-0000', 'coaches.detail.notFoundMessage'],
]) {
  test(name, async ({ app }) => {
    await app.openPath(`coaches/${plate}`);
    await app.waitForText(textKey);
    await app.captureScreen(name);
  });
}

test('coach loading and error', async ({ app }) => {
  await app.interceptApi('/coaches/', 'hang');
  await app.openPath('coaches/ZZZ-0000');
  await app.waitForText('coaches.detail.title');
  await app.captureScreen('coach-loading');
  await app.interceptApi('/coaches/', 'fail');
  await app.openPath('coaches/ZZZ-0000');
  await app.waitForText('coaches.detail.loadError');
  await app.captureScreen('coach-error');
});
