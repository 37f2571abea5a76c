import { drawEvidencePhoto } from '../../backend/dev/evidencePhoto';
import { getRelativeDate, insertPerson, insertTicket } from '../../frontend/tests/support/records';
import { expect, test } from '../support/fixtures';

const SPEEDING_TICKET_PATH = 'tickets/C17P4R518';
const STATEMENTS = {
  zh: '速限標誌被路樹完全遮住，從車道上看不到。附上同一地點的照片。',
  en: 'A tree completely hides the speed limit sign. Here is a photo of the same place.',
};

const pressRow = (app, textKey, values) => app.page.getByRole('button', { name: app.t(textKey, values) }).click();

const waitForPhotos = (app) => expect(app.page.getByRole('progressbar')).toHaveCount(0);

const scrollToText = (app, textKey) =>
  app.page
    .getByText(app.t(textKey), { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

async function openForm(app, type, ticketFields) {
  const member = await insertPerson();
  const { ticketNo } = await insertTicket(member, ticketFields);
  await app.signIn(member);
  await app.openPath(`tickets/${ticketNo}`);
  await pressRow(app, `requests.types.${type}.action`);
}

async function addPhoto(app, number) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('requests.photos.library');
  const buffer = await drawEvidencePhoto({ plate: 'BKR-2368' }, number - 1);
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.page.getByLabel(app.t('requests.photos.remove', { number })).waitFor();
}

test('ticket with details', async ({ app, page, context }) => {
  await app.signIn('yijun');
  await app.openPath(SPEEDING_TICKET_PATH);
  await app.waitForText('tickets.detail.ticketNo');
  await waitForPhotos(app);
  await app.captureScreen('ticket');
  await scrollToText(app, 'tickets.detail.dueDate');
  await app.captureScreen('ticket-fields');
  await app.pressButton('photos.open', { number: 1, total: 2 });
  await waitForPhotos(app);
  await app.captureScreen('photo');
  await page.mouse.dblclick(195, 450, { delay: 40 });
  await expect
    .poll(async () => (await page.getByAltText(app.t('photos.label', { number: 1, total: 2 })).boundingBox()).width)
    .toBeGreaterThan(1000);
  await app.captureScreen('photo-zoomed');
  await app.interceptApi(`/${SPEEDING_TICKET_PATH}/photos/`, 'fail');
  await app.pressButton('photos.next');
  await app.waitForText('photos.loadError');
  await app.captureScreen('photo-error');
  await page.goBack();
  await app.pressButton('storePayment.shortTitle');
  await app.captureScreen('store-payment');
  await context.setOffline(true);
  await app.waitForText('common.offline');
  await app.captureScreen('store-payment-offline');
  await context.setOffline(false);
  await app.pressButton('storePayment.mark');
  await app.captureScreen('store-payment-marked');
  await app.pressButton('common.done');
  await app.captureScreen('ticket-marked');
  await app.openPath('checkout');
  await app.waitForText('storePayment.marked.status');
  await app.captureScreen('checkout-marked');
});

test('objection', async ({ app, page }) => {
  await openForm(app, 'objection');
  await app.pressControl('radio', 'requests.reasons.unclear_sign');
  await app.fillField('requests.types.objection.statement', STATEMENTS[app.locale]);
  await addPhoto(app, 1);
  await waitForPhotos(app);
  await app.captureScreen('objection');
  await app.interceptApi('/attachments', 'hang');
  await addPhoto(app, 2);
  await app.interceptApi('/attachments', 'fail');
  await addPhoto(app, 3);
  await app.waitForText('requests.photos.retry');
  await app.captureScreen('objection-uploads');
  await app.pressButton('requests.photos.remove', { number: 3 });
  await app.pressButton('requests.photos.remove', { number: 2 });
  await page.unrouteAll();
  await app.pressButton('requests.form.review');
  await app.waitForText('requests.review.send');
  await app.captureScreen('objection-review');
  await app.pressButton('requests.review.send');
  await app.waitForText('requests.detail.decisionHint');
  await app.captureScreen('request-submitted');
  await app.pressButton('requests.withdraw.action');
  await app.captureScreen('request-withdrawal');
  await app.pressButton('requests.withdraw.confirm');
  await app.waitForText('requests.steps.withdrawnAt');
  await scrollToText(app, 'requests.statuses.withdrawn.title');
  await app.captureScreen('request-withdrawn');
});

for (const [name, type, ticketFields] of [
  ['objection-late', 'objection', { dueDate: getRelativeDate(-2) }],
  ['driver-transfer', 'driver_transfer', {}],
  ['instalments', 'instalments', { amount: 9100 }],
]) {
  test(name, async ({ app }) => {
    await openForm(app, type, ticketFields);
    await app.pressButton('requests.form.review');
    await app.waitForText('requests.errors.statementRequired');
    await app.captureScreen(name);
  });
}

test('instalment options', async ({ app }) => {
  await openForm(app, 'instalments', { amount: 9100 });
  await pressRow(app, 'requests.fields.instalments');
  await app.waitForText('requests.instalments.count', { monthCount: 3 });
  await app.captureScreen('instalment-options');
});

test('request as a guest', async ({ app }) => {
  await app.signIn('yijun', { asGuest: true });
  await app.openPath(SPEEDING_TICKET_PATH);
  await pressRow(app, 'requests.types.objection.action');
  await app.captureScreen('request-guest');
});

test('decided requests', async ({ app, page }) => {
  const type = app.t('requests.types.objection.name');
  await app.signIn('yijun');
  await app.openPath('requests');
  await app.waitForText('requests.statuses.accepted.pill', { type });
  await app.captureScreen('requests');
  for (const status of ['accepted', 'rejected']) {
    await pressRow(app, `requests.statuses.${status}.pill`, { type });
    await waitForPhotos(app);
    await app.captureScreen(`request-${status}`);
    await page.goBack();
  }
});

for (const [name, login, linkPath, textKey] of [
  ['fuel-fees-with-barcodes', 'yijun', 'fuel-fees', 'storePayment.viewBarcodes'],
  ['ticket-late-fines', 'yijun', 'tickets/A01K7M302', 'tickets.fines.passed'],
  ['ticket-without-details', 'yijun', 'tickets/A02H5D196', 'tickets.detail.ticketNo'],
  ['requests-empty', 'learner', 'requests', 'requests.list.emptyTitle'],
  ['tickets-with-request', 'company', 'tickets', 'requests.types.driver_transfer.name'],
  ['ticket-with-request', 'company', 'tickets/ZAB204871', 'tickets.detail.ticketNo'],
  ['office-adjudication', 'zhiming', 'offices/NTP-ADJ', 'offices.adjudication.message'],
]) {
  test(name, async ({ app }) => {
    await app.signIn(login);
    await app.openPath(linkPath);
    await app.waitForText(textKey);
    await waitForPhotos(app);
    await app.captureScreen(name);
  });
}
