import { insertPerson } from '../../frontend/tests/support/records';
import { test } from '../support/fixtures';

test('sign in', async ({ app }) => {
  await app.openPath('sign-in');
  await app.waitForText('signIn.tagline');
  await app.captureScreen('sign-in');
  await app.fillField('signIn.nationalId', 'A123456788');
  await app.page
    .getByRole('textbox')
    .last()
    .fill(app.locale === 'zh' ? '0780702' : '19890702');
  await app.pressButton('signIn.submit');
  await app.captureScreen('sign-in-invalid');
  await app.pressButton('signIn.restriction.link');
  await app.captureScreen('restriction-notice');
});

test('member sign-in and the lock', async ({ app }) => {
  const { username } = await insertPerson();
  await app.openPath('sign-in?mode=member');
  await app.fillField('signIn.username', username);
  for (const password of ['wrong-1', 'wrong-2', 'wrong-3', 'wrong-4']) {
    await app.fillField('signIn.password', password);
    await app.pressButton('signIn.submit');
    await app.waitForText('errors.credentials_mismatch');
  }
  await app.captureScreen('sign-in-mismatch');
  await app.pressButton('signIn.submit');
  await app.waitForText('errors.locked');
  await app.captureScreen('sign-in-locked');
});

test('a protected screen without a session', async ({ app }) => {
  await app.openPath('tickets');
  await app.pressButton('common.close');
  await app.captureScreen('sign-in-prompt');
});

test('settings', async ({ app }) => {
  await app.signIn('zhiming');
  await app.openPath('settings');
  await app.waitForText('settings.language');
  await app.captureScreen('settings');
  await app.pressButton('settings.clearData.label');
  await app.captureScreen('settings-clear-data');
});
