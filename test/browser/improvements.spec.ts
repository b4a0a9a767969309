import { expect, test } from './support/fixtures';

const ROW_TEXT = 'Estimated';

test.beforeEach(({ app }) => app.restoreBackup());

test('"2 regressed" on Home opens the filtered list', async ({ app }) => {
  await app.tapButtons('2 regressed');
  await expect(app.getRows(ROW_TEXT)).toHaveText([
    /^Cut the sales pack/,
    /^Move look-alike cartons/,
  ]);
});

test('"1 check due" on Home opens the filtered list', async ({ app }) => {
  await app.tapButtons('1 check due');
  await expect(app.getRows(ROW_TEXT)).toHaveText([/^Cut the sales pack.*last checked 97 days ago/]);
});

test("a problem's row shows its improvement's status", async ({ app }) => {
  await app.tapButtons(/^Problems/);
  await expect(app.getButton(/Wrong picks/)).toContainText('Regressed');
});

test.describe('the list', () => {
  test.beforeEach(({ app }) => app.tapButtons(/^Improvements/));

  test('shows three totals with what each covers', async ({ app }) => {
    for (const tile of [
      'Estimated: 1,090, 5 of 7',
      'Confirmed: 827.5, 5 of 7',
      'Current: 505, 4 of 7',
    ]) {
      await expect(app.getFigure(tile)).toBeVisible();
    }
  });

  test('shows the like-for-like sums', async ({ app }) => {
    await expect(app.getText(/^Like for like/)).toContainText(
      'the 3 that have all three: estimated 700 h, confirmed 570 h and current 405 h',
    );
  });

  test('adds an improvement to a problem found by search', async ({ app }) => {
    await app.tapButtons('Add improvement', /^Problem:/);
    await app.enterValue('Search', 'PALLET');
    await app.selectOption(/^Hunting for the pallet truck/);
    await app.enterValue('Description', 'Paint a parking bay');
    await app.tapButtons('Save');
    await expect(app.getButton(/^Hunting for the pallet truck/)).toContainText('38.3 hours a year');
  });

  test('clears a due check with a number and one tap', async ({ app }) => {
    await app.tapButtons('Go through 1 check due');
    await app.enterValue('Hours it saves a year now', '145');
    await app.tapButtons('Save check', 'Done');
    await expect(app.getFigure('Current: 560, 4 of 7')).toBeVisible();
    await expect(app.getText('Due 0')).toBeVisible();
  });

  test('leaves a skipped check due', async ({ app }) => {
    await app.tapButtons('Go through 1 check due', 'Skip');
    await expect(app.getText(/1 skipped and still due/)).toBeVisible();
  });
});

test.describe('the detail of a regressed improvement', () => {
  test.beforeEach(({ app }) => app.tapButtons('2 regressed', /^Move look-alike cartons/));

  test('gives the chart a text alternative', async ({ page }) => {
    await expect(
      page.getByRole('img', {
        name: /Confirmed 120 h\. 1 check: 0 h on 16 Nov 2026\. 1 check below confirmed/,
      }),
    ).toBeVisible();
  });

  test("works out each figure's worth at the problem's rate", async ({ app }) => {
    await expect(app.getText('120 × 15.15 = £1,818.00')).toBeVisible();
  });

  test('refuses a negative figure', async ({ app }) => {
    await app.tapButtons('Estimate');
    await app.enterValue('Hours saved a year', '-5');
    await app.tapButtons('Save');
    await expect(app.getText('The number cannot be negative')).toBeVisible();
  });

  test("points out a figure above the problem's hours", async ({ app }) => {
    await app.tapButtons('Estimate');
    await app.enterValue('Hours saved a year', '400');
    await app.tapButtons('Save');
    await expect(
      app.getText("Estimated savings of 400 h are more than the problem's annual hours (375.7)."),
    ).toBeVisible();
  });

  test('keeps the earlier value in view when confirmed is lowered', async ({ app }) => {
    await app.tapButtons('Confirm');
    await app.enterValue('Hours saved a year', '0');
    await app.tapButtons('Save', /^Keep/);
    await expect(app.getText('Confirmed was revised from 120 h to 0 h.')).toBeVisible();
  });

  test('makes a figure unknown with "I don\'t know"', async ({ app }) => {
    await app.tapButtons('Re-check');
    await app.enterValue('Hours saved a year', null);
    await app.tapButtons('Save', /^Keep/);
    await expect(app.getFigure('Current: unknown, 7 Jan 2027')).toBeVisible();
  });

  test('warns before a deletion clears the regression', async ({ app }) => {
    await app.tapButtons(/^Delete Check: 0 h/);
    await expect(app.getDialog()).toContainText('This clears the regression');
  });

  test('schedules the next check on a date', async ({ app }) => {
    await app.tapButtons(/^Next check/);
    await app.pickDay('On a date', 27);
    await expect(app.getText('27 Jan 2027, due in 20 days')).toBeVisible();
  });

  test('shows the whole of a six-week month on a small phone', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.tapButtons('Edit', /^Date checked/);
    await expect(page.getByTestId(/day-2026-10-30$/)).toBeInViewport({ ratio: 0.95 });
  });

  test('adds one entry, dated today, for the one figure edited', async ({ app }) => {
    await app.tapButtons('Edit');
    await app.enterValue('Estimated hours saved a year', '');
    await app.enterValue('Current hours saved a year', '125');
    await app.tapButtons('Save');
    await expect(app.getText('Holding')).toBeVisible();
    const { improvementEntries } = await app.readSavedData();
    expect(improvementEntries.slice(20)).toMatchObject([
      { figure: 'current', hours: '125', date: '2027-01-07' },
    ]);
  });

  test('is left once its problem is deleted', async ({ app }) => {
    await app.tapButtons(/^Wrong picks/, 'Delete problem', 'Delete');
    await expect(app.getText('Regressed 1')).toBeVisible();
  });
});
