import { FLEET_PLATES, YIJUN_CAR_PLATE, YIJUN_MOTORCYCLE_PLATE } from '../../backend/dev/seed/plates';
import { test } from '../support/fixtures';

test('vehicle page', async ({ app, context }) => {
  await app.signIn('yijun', { asGuest: true });
  for (const [name, linkPath, textKey] of [
    ['vehicle-list-guest', 'member', 'member.vehicles.title'],
    ['vehicle-nothing-unpaid', `vehicles/${YIJUN_MOTORCYCLE_PLATE}`, 'vehicles.transfer.clear.title'],
    ['vehicle-not-owned', `vehicles/${FLEET_PLATES[0]}`, 'vehicles.notOwned.title'],
    ['vehicle', `vehicles/${YIJUN_CAR_PLATE}`, 'mileage.abnormal'],
  ]) {
    await app.openPath(linkPath);
    await app.waitForText(textKey);
    await app.captureScreen(name);
  }
  await context.setOffline(true);
  await app.waitForText('common.offline');
  await app.captureScreen('vehicle-offline');
});

test('vehicle page loading and error', async ({ app }) => {
  await app.interceptApi('/tickets', 'hang');
  await app.signIn('fleet');
  await app.openPath(`vehicles/${FLEET_PLATES[0]}`);
  await app.waitForText('vehicles.rows.mileage');
  await app.captureScreen('vehicle-loading');
  await app.interceptApi('/tickets', 'fail');
  await app.openPath(`vehicles/${FLEET_PLATES[0]}`);
  await app.waitForText('payment.checkout.loadError');
  await app.captureScreen('vehicle-error');
  await app.page.unrouteAll();
  await app.pressButton('common.retry');
  await app.waitForText('vehicles.pay');
  await app.captureScreen('vehicle-large');
});

test('mileage lookup', async ({ app }) => {
  await app.signIn('zhiming');
  await app.pressButton('home.tiles.Mileage');
  await app.pressButton('mileage.lookup.title');
  await app.captureScreen('mileage-lookup');
  for (const [name, plate, month, textKey] of [
    ['mileage-lookup-invalid', '', '2018', 'mileage.lookup.errors.month'],
    ['mileage-lookup-not-found', 'bkr2368', '10702', 'mileage.lookup.errors.not_found'],
    ['mileage-lookup-result', 'bkr2368', '10701', 'mileage.abnormal'],
  ]) {
    await app.fillField('common.plate', plate);
    await app.fillField('mileage.lookup.month', month);
    await app.pressButton('mileage.lookup.submit');
    await app.waitForText(textKey);
    await app.captureScreen(name);
  }
});
