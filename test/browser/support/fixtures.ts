import { test as baseTest, expect } from '@playwright/test';

import { collectErrors } from './preview';

export { expect };

/** Fails on any console error or uncaught exception of the page. */
export const test = baseTest.extend<{ consoleErrors: string[] }>({
  consoleErrors: [
    async ({ page }, runTest) => {
      const errors = collectErrors(page);
      await runTest(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});
