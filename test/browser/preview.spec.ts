import { expect, test } from './support/fixtures';

test('?sample opens the sample in a separate database', async ({ app, page }) => {
  await page.goto('/?sample');
  await expect(app.getTotals()).toContainText('£50,650.85');
  await page.goto('/');
  await expect(app.getInput('Company name')).toBeEmpty();
});

test('a second tab explains the conflict, and opens once the first is closed', async ({
  app,
  page,
  context,
}) => {
  await app.restoreBackup();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Hourmend is open in another tab')).toBeVisible();

  await page.close();
  await secondPage.getByRole('button', { name: 'Try again' }).click();

  await expect(secondPage.getByText('Alder Lane Wholesale')).toBeVisible();
});
