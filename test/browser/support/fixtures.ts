import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';
import { trackDatabaseActivity } from './database-faults';

export { expect };

/** Every test that uses `app` fails on a console error or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page, context, baseURL }, runTest) {
    const violations: string[] = [];
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    context.on('weberror', (webError) => violations.push(`Uncaught error: ${webError.error()}`));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) violations.push(`Request to ${request.url()}`);
    });
    await trackDatabaseActivity(page);
    await page.clock.setSystemTime('2027-01-07T12:00:00Z');

    await runTest(new AppDriver(page));

    expect(violations).toEqual([]);
  },
});
