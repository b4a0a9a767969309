import { expect, test } from './support/fixtures';

const NAME_LABEL = 'Type the company name to confirm';

test.beforeEach(async ({ app }) => {
  await app.restoreBackup();
  await app.tapButtons('Settings');
});

test('the company name cannot be made blank', async ({ app }) => {
  await app.enterValue('Company name', ' ');
  await app.tapButtons('Save');
  await expect(app.getText('Company name cannot be blank')).toBeVisible();
});

test('removing the rate reworks the money total', async ({ app }) => {
  await app.enterValue('Default hourly cost', '');
  await app.tapButtons('Save');
  await expect(app.getTotals()).toHaveText(
    /£20,733\.35.*11 problems have hours but no hourly cost/,
  );
});

for (const [currency, expectedMoney] of [
  ['jpy', 'JP¥50,651'],
  ['KWD', 'KWD 50,650.850'],
]) {
  test(`changing the currency to ${currency} converts nothing`, async ({ app }) => {
    await app.enterValue('Currency code', currency);
    await app.tapButtons('Save');
    await expect(app.getText(expectedMoney)).toBeVisible();
  });
}

test('erasing is disabled until the name matches', async ({ app }) => {
  await app.tapButtons('Erase all data');
  await app.enterValue(NAME_LABEL, 'Alder Lane');
  await expect(app.getButton('Erase all data')).toBeDisabled();
});

test('erasing returns to first run, also after a restart', async ({ app, page }) => {
  await app.tapButtons('Erase all data');
  await app.enterValue(NAME_LABEL, 'alder lane wholesale ');
  await app.tapButtons('Erase all data');
  await expect(app.getButton('Restore from backup')).toBeVisible();
  await page.reload();
  await expect(app.getInput('Company name')).toBeEmpty();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('figures and dates use German marks and order', async ({ app }) => {
    await app.tapButtons('Go back');
    await expect(app.getTotals()).toHaveText(/2\.776,3.*50\.650,85\s£/);
    await expect(app.getText('Last backup: 18. Dez. 2026')).toBeVisible();
  });

  test('a value with three decimals survives being reopened and saved', async ({ app }) => {
    await app.enterValue('Default hourly cost', '1,499');
    await app.tapButtons('Save', 'Settings', 'Save');
    await expect(app.getTotals()).toBeVisible();
    expect((await app.readSavedData()).company.defaultHourlyCost).toBe('1.499');
  });
});
