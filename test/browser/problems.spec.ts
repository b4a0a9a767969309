import expected from '../fixtures/wholesaler.expected.json';
import { expect, test } from './support/fixtures';

// Tall enough for the virtualised list to render every row of the sample.
test.use({ viewport: { width: 390, height: 2000 } });

test.beforeEach(async ({ app }) => {
  await app.restoreBackup();
  await app.tapButtons(/^Problems/);
});

test('the sample is listed in the expected order', async ({ app }) => {
  await expect(app.getRows('Priority')).toContainText(expected.ranked.map(({ title }) => title));
});

test('the totals say what is incomplete and held back', async ({ app }) => {
  await expect(app.getTotals()).toHaveText(
    /2,776\.3.*£50,650\.85.*3 problems incomplete.*260\.7 hours held back \(2 problems\)/,
  );
});

test('the kind and audit filters combine', async ({ app }) => {
  await app.tapButtons(/^Kind:/);
  await app.selectOption('Searching');
  await app.tapButtons(/^Audit:/);
  await app.selectOption(/^Warehouse floor/);
  await expect(app.getRows('Priority')).toHaveText([/Hunting for the pallet truck/]);
});

test('the held-back filter lists badged rows without a rank', async ({ app, page }) => {
  await page.getByRole('checkbox', { name: 'Held back' }).click();
  await expect(app.getRows('Priority')).toHaveText([
    /^Monday meeting.*Held back/,
    /^Invoice reentry.*Held back/,
  ]);
});

test('the detail shows a question as it was asked, with its answer', async ({ app }) => {
  await app.tapButtons(/Monthly sales pack/);
  await expect(app.getText('Who reads it, and what do they decide?').locator('..')).toContainText(
    'Only the first page is ever discussed.',
  );
});

test('an edit can change the kind, and keeps the earlier answers', async ({ app }) => {
  await app.tapButtons(/Monthly sales pack/, 'Edit', /^Friction kind/);
  await app.selectOption('Over-processing');
  await app.tapButtons('Save');
  await expect(app.getText('Where do we do more than the job really needs?')).toBeVisible();
  await expect(app.getText('Only the first page is ever discussed.')).toBeVisible();
});

test('an unknown number leads to its field', async ({ app, page }) => {
  await app.tapButtons(/Only one role/);
  await page.setViewportSize({ width: 390, height: 600 });
  await app.tapButtons('Add minutes');
  await expect(app.getInput('Minutes each time')).toBeFocused();
});

test('an unknown score scrolls to its field', async ({ app, page }) => {
  await app.tapButtons(/Stock counted on paper/);
  await page.setViewportSize({ width: 390, height: 600 });
  await app.tapButtons('Add risk');
  await expect(page.getByRole('radiogroup', { name: 'Risk' })).toBeInViewport();
});

test('deleting a problem names its improvement and history', async ({ app }) => {
  await app.tapButtons(/Monthly sales pack/, 'Delete problem');
  await expect(app.getDialog()).toContainText(
    '“Cut the sales pack to one page”, with 5 history entries',
  );
});

test('deleting a problem releases the one that it held back', async ({ app }) => {
  await app.tapButtons(/Monday planning meeting/, 'Delete problem', 'Delete');
  await expect(app.getTotals()).toContainText('2,753.3');
});

test('the detail links to a possible duplicate', async ({ app, page }) => {
  await app.tapButtons(/Invoice re-entry/, /^Invoice reentry at dispatch.*Not decided/);
  await expect(page.getByRole('heading', { name: 'Invoice reentry at dispatch' })).toBeVisible();
});
