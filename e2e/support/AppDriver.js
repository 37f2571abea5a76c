import { createInstance } from 'i18next';
import { TEST_LOGINS, TEST_PASSWORD } from '../../backend/dev/testLogins';
import { en } from '../../frontend/locales/en';
import { zh } from '../../frontend/locales/zh';
import { captureVariants } from './captureVariants';

/** Drives the browser preview. Controls are found by translation key, so one script serves both languages. */
export class AppDriver {
  constructor(page, locale) {
    const i18n = createInstance();
    i18n.init({
      lng: locale,
      resources: { zh: { translation: zh }, en: { translation: en } },
      interpolation: { escapeValue: false },
    });
    this.page = page;
    this.locale = locale;
    this.t = i18n.t;
  }

  /** Loads the app at a deep link's path. */
  async openPath(linkPath = '') {
    await this.page.addInitScript((apiUrl) => (globalThis.LUBAN_API_URL = apiUrl), process.env.TEST_API_URL);
    await this.page.goto(`${process.env.TEST_APP_URL}/${linkPath}`);
  }

  /**
   * Signs in and waits for Home. Scripts share one database, so one that changes records uses `insertPerson`.
   *
   * @param {string | object} login A key of TEST_LOGINS, or a person from `insertPerson`.
   */
  async signIn(login, { asGuest = false } = {}) {
    const { nationalId, birthDate, username, password = TEST_PASSWORD } = TEST_LOGINS[login] ?? login;
    await this.openPath('sign-in');
    if (asGuest || !username) {
      await this.fillField('signIn.nationalId', nationalId);
      await this.fillField(`signIn.calendars.${this.locale === 'zh' ? 'roc' : 'western'}.label`, birthDate);
    } else {
      await this.pressControl('tab', 'signIn.memberTab');
      await this.fillField('signIn.username', username);
      await this.fillField('signIn.password', password);
    }
    await this.pressButton('signIn.submit');
    await this.page.getByText(this.t('signIn.tagline')).waitFor({ state: 'detached' });
  }

  pressControl(role, textKey, values) {
    return this.page.getByRole(role, { name: this.t(textKey, values), exact: true }).click();
  }

  pressButton(textKey, values) {
    return this.pressControl('button', textKey, values);
  }

  fillField(labelKey, text) {
    return this.page.getByLabel(this.t(labelKey), { exact: true }).fill(text);
  }

  waitForText(textKey, values) {
    return this.page.getByText(this.t(textKey, values)).filter({ visible: true }).first().waitFor();
  }

  waitUntilLoaded() {
    return this.page
      .getByRole('progressbar', { name: this.t('common.loading') })
      .first()
      .waitFor({ state: 'hidden' });
  }

  /** Makes requests under `apiPath` 'hang', for a loading state, or 'fail', for an error state. */
  interceptApi(apiPath, behavior) {
    return this.page.route(`${process.env.TEST_API_URL}${apiPath}**`, (route) => behavior === 'fail' && route.abort());
  }

  /** `outcome` is 'succeeded', 'cancelled' or 'failed'. */
  submitPaymentPage(outcome) {
    return this.page.frameLocator('iframe').locator(`button[value=${outcome}]`).click();
  }

  captureScreen(name) {
    return captureVariants(this.page, `${name}.${this.locale}`);
  }
}
