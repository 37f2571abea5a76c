import { FLEET_PLATES, YIJUN_MOTORCYCLE_PLATE } from '../../backend/dev/seed/plates';
import { test } from '../support/fixtures';

const STATES_BY_LOGIN = {
  yijun: [['mileage-no-readings', `mileage?plate=${YIJUN_MOTORCYCLE_PLATE}`, 'mileage.empty.title']],
  zhiming: [
    ['points-empty', 'points', 'points.noLicence.title'],
    ['mileage-empty', 'mileage', 'vehicles.empty.title'],
    ['learner-permit-empty', 'learner-permit', 'learnerPermit.empty.title'],
    ['fuel-fees-empty', 'fuel-fees', 'fuelFees.empty.title'],
  ],
  fleet: [
    ['points-suspension', 'points', 'points.banners.suspended'],
    ['mileage-excessive-overdue', `mileage?plate=${FLEET_PLATES[0]}`, 'mileage.abnormal'],
    ['mileage-normal', `mileage?plate=${FLEET_PLATES[1]}`, 'mileage.normal'],
    ['mileage-single-reading', `mileage?plate=${FLEET_PLATES[2]}`, 'mileage.singleReading'],
    ['mileage-reinspection', `mileage?plate=${FLEET_PLATES[3]}`, 'mileage.abnormal'],
    ['learner-permit-expired', 'learner-permit', 'learnerPermit.issuedAt'],
    ['fuel-fees-large', 'fuel-fees', 'fuelFees.eslip.request'],
  ],
  learner: [
    ['points-none', 'points', 'points.noEntries.title'],
    ['learner-permit-expiring', 'learner-permit', 'learnerPermit.issuedAt'],
  ],
};

for (const [login, states] of Object.entries(STATES_BY_LOGIN)) {
  test(`driver records of ${login}`, async ({ app }) => {
    await app.signIn(login);
    for (const [name, linkPath, textKey] of states) {
      await app.openPath(linkPath);
      await app.waitForText(textKey);
      await app.captureScreen(name);
    }
  });
}

for (const [linkPath, apiPath, contentKey, errorKey, contentValues] of [
  ['points', '/points', 'points.limit', 'points.loadError', { suspensionPoints: 12 }],
  ['mileage', '/vehicles', 'mileage.abnormal', 'vehicles.loadError'],
  ['learner-permit', '/learner-permits', 'learnerPermit.issuedAt', 'learnerPermit.loadError'],
  ['fuel-fees', '/fuel-fees', 'fuelFees.eslip.request', 'fuelFees.loadError'],
]) {
  test(`${linkPath} content, offline, loading and error`, async ({ app, context }) => {
    await app.interceptApi(apiPath, 'hang');
    await app.signIn('yijun');
    await app.openPath(linkPath);
    await app.page.getByRole('progressbar').last().waitFor();
    await app.captureScreen(`${linkPath}-loading`);
    await app.interceptApi(apiPath, 'fail');
    await app.openPath(linkPath);
    await app.waitForText(errorKey);
    await app.captureScreen(`${linkPath}-error`);
    await app.page.unrouteAll();
    await app.pressButton('common.retry');
    await app.waitForText(contentKey, contentValues);
    await app.captureScreen(linkPath);
    await context.setOffline(true);
    await app.waitForText('common.offline');
    await app.captureScreen(`${linkPath}-offline`);
  });
}

test('vehicle sheet', async ({ app }) => {
  await app.signIn('yijun');
  await app.pressButton('home.tiles.Mileage');
  await app.page.getByRole('button', { name: app.t('vehicles.choose') }).click();
  await app.captureScreen('mileage-vehicle-sheet');
});

test('mileage of a guest', async ({ app }) => {
  await app.signIn('yijun', { asGuest: true });
  await app.pressButton('home.tiles.Mileage');
  await app.waitForText('mileage.abnormal');
  await app.captureScreen('mileage-guest');
  await app.pressButton('mileage.signInToBook');
  await app.pressButton('common.close');
  await app.waitForText('signIn.memberPrompt.title');
  await app.captureScreen('booking-guest');
});

test('fuel fee history', async ({ app }) => {
  await app.signIn('yijun');
  await app.pressButton('home.tiles.FuelFees');
  await app.pressControl('tab', 'bills.history');
  await app.waitUntilLoaded();
  await app.captureScreen('fuel-fees-history');
  await app.page.getByText(YIJUN_MOTORCYCLE_PLATE).first().click();
  await app.captureScreen('fuel-fees-paid-elsewhere');
});

test('e-slip', async ({ app }) => {
  await app.signIn('yijun');
  await app.pressButton('home.tiles.FuelFees');
  await app.pressButton('fuelFees.eslip.request');
  await app.captureScreen('eslip');
  for (const [name, email, buttonKey, textKey] of [
    ['eslip-invalid', 'yijun@example', 'fuelFees.eslip.send', 'fuelFees.eslip.errors.emailInvalid'],
    ['eslip-failed', 'yijun@example.invalid', 'fuelFees.eslip.send', 'errors.mail_failed'],
    ['eslip-sent', 'yijun@example.com', 'common.retry', 'fuelFees.eslip.sent.title'],
  ]) {
    await app.fillField('fuelFees.eslip.email', email);
    await app.pressButton(buttonKey);
    await app.waitForText(textKey);
    await app.captureScreen(name);
  }
});
