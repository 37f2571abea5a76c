import { insertPerson } from '../../frontend/tests/support/records';
import { test } from '../support/fixtures';

test('pasted addresses and an unusual postcode', async ({ app }) => {
  await app.signIn(await insertPerson());
  await app.openPath('addresses');
  const [streetField, postcodeField] = [0, 1].map((index) => app.page.getByRole('textbox').nth(index));
  await streetField.fill('新北市新莊區五工一路1號');
  await app.waitForText('addresses.regionChanged');
  await app.captureScreen('addresses-pasted');
  await streetField.fill('新竹市自由路10號');
  await app.pressButton('addresses.save');
  await app.captureScreen('addresses-other-region');
  await streetField.fill('五工一路1號');
  await postcodeField.fill('248020');
  await app.pressButton('addresses.save');
  await app.waitForText('addresses.unusualPostcode.title');
  await app.captureScreen('addresses-postcode');
});
