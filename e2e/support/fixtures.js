import { test as baseTest } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  app: async ({ page, locale }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture(new AppDriver(page, locale.slice(0, 2)));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
