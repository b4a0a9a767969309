import { buildBackup } from '../support/builders';
import { buildExtremeBackup, EXTREME_TITLES } from '../support/extreme-backup';
import { expect, test } from './support/fixtures';

test.describe('with the sample company', () => {
  test.beforeEach(async ({ app }) => {
    await app.restoreBackup();
    await app.tapButtons(/^Reports & backup/);
  });

  for (const [buttonName, expectedName] of [
    ['Share text report', 'Hourmend-report-Alder-Lane-Wholesale-2027-01-07.txt'],
    ['Export backup', 'Hourmend-backup-Alder-Lane-Wholesale-2027-01-07.json'],
  ]) {
    test(`"${buttonName}" names the file after the company and the date`, async ({ app }) => {
      expect((await app.downloadFile(buttonName)).name).toBe(expectedName);
    });
  }

  for (const [answer, expectedDay] of [
    ['Yes, it is saved', '7 Jan 2027'],
    ['No, not yet', '18 Dec 2026'],
  ]) {
    test(`after an export, "${answer}" leaves the last backup at ${expectedDay}`, async ({
      app,
    }) => {
      await app.tapButtons('Export backup', answer, 'Go back');
      await expect(app.getText(`Last backup: ${expectedDay}`)).toBeVisible();
    });
  }

  test('Home warns 30 days after the last backup', async ({ app, page }) => {
    await page.clock.setSystemTime('2027-01-17T09:00:00Z');
    await page.reload();
    await expect(app.getButton('No backup for 30 days.')).toBeVisible();
  });

  test.describe('after picking a valid file', () => {
    test.beforeEach(({ app }) =>
      app.pickFile('Import backup', `\uFEFF${JSON.stringify(buildBackup())}`),
    );

    test('the preview shows both sets of data', async ({ app }) => {
      await expect(app.getDialog()).toHaveText(
        /Test Company1 audit, 0 problems.*Alder Lane Wholesale3 audits, 19 problems/,
      );
    });

    test('cancelling changes nothing', async ({ app }) => {
      await app.tapButtons('Cancel', 'Go back');
      await expect(app.getTotals()).toContainText('2,776.3');
    });

    test('the existing data can be exported before it is replaced', async ({ app }) => {
      const { content } = await app.downloadFile('Export backup first');
      await app.tapButtons('Yes, it is saved', 'Replace all data');
      await expect(app.getTotals()).toContainText('unknown');
      expect(JSON.parse(content).problems).toHaveLength(19);
    });
  });
});

test('the printed report shows markup, emoji and right-to-left titles as typed', async ({
  app,
  page,
}) => {
  await app.restoreBackup(buildExtremeBackup());
  await app.tapButtons(/^Reports & backup/, 'Share PDF report');
  await expect(page.frameLocator('iframe').locator('h3')).toContainText(EXTREME_TITLES);
});
