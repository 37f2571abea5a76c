import { test as baseTest } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  app: async ({ page, locale }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Without a screen lock, no offer to remember the phone follows a sign-in.
    await page.addInitScript(() => (localStorage.fakeScreenLock ??= 'none'));
    await provideFixture(new AppDriver(page, locale.slice(0, 2)));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
