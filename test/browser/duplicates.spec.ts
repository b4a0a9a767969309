import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.restoreBackup();
  await app.tapButtons(/^Duplicate review/);
});

test('each side shows its audit, role, date and hours', async ({ app }) => {
  await expect(app.getRows('Annual hours')).toHaveText([
    /Invoice re-entry.*Accounts office.*Accounts.*12 Jan 2026.*115\.0.*Counts/,
    /Invoice reentry at dispatch.*Warehouse floor.*Warehouse.*19 Jan 2026.*76\.7.*Held back/,
  ]);
});

test('"Same problem" closes the pair and keeps the figure held back', async ({ app }) => {
  await app.tapButtons('Same problem', 'Go back');
  await expect(app.getText('0 open pairs')).toBeVisible();
  await expect(app.getTotals()).toContainText('2,776.3');
});

test('"Decide later" leaves the pair open', async ({ app }) => {
  await app.tapButtons('Decide later');
  await expect(app.getText('1 pair left for later')).toBeVisible();
  await expect(app.getText('Open (1)')).toBeVisible();
});

test('a decided pair can be reopened', async ({ app }) => {
  await app.selectOption('Decided (2)');
  await app.tapButtons('Reopen');
  await expect(app.getText('Open (2)')).toBeVisible();
});

test('an improvement on a held-back problem counts, with a warning', async ({ app, page }) => {
  await app.tapButtons(/^Invoice reentry at dispatch/, 'Start improvement');
  await app.enterValue('Description', 'Link the label printer');
  await app.enterValue('Estimated hours saved a year', '10');
  await app.tapButtons('Save');
  await expect(app.getText(/The problem may be a duplicate/)).toBeVisible();
  await page.reload();
  await expect(app.getFigure('Estimated: 1,100, 6 of 8')).toBeVisible();
});
