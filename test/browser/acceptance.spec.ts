import kinds from '../../assets/friction-kinds.json';
import { expect, test } from './support/fixtures';

function getAnswersForHours(hours) {
  return { count: hours, period: 'a year', minutes: '60', people: '1' };
}

test('1. saving a blank company name on a fresh install shows an error', async ({ app, page }) => {
  await page.goto('/');
  await app.tapButtons('Save');
  await expect(app.getText('Company name cannot be blank')).toBeVisible();
});

test.describe('with a new company', () => {
  test.beforeEach(({ app }) => app.setUpCompany());

  test('2. once a week for 30 minutes and 2 people is 46.0 hours', async ({ app }) => {
    await app.addAuditWithProblem({ count: '1', period: 'a week', minutes: '30', people: '2' });
    await app.tapButtons(/^Problems/, /Invoice re-entry/);
    await expect(app.getFigure('Annual hours: 46.0')).toBeVisible();
  });

  test('3. the priority shows its working', async ({ app }) => {
    await app.addAuditWithProblem({ ...getAnswersForHours('180'), scores: [3, 1, 2] });
    await app.tapButtons(/^Problems/, /Invoice re-entry/);
    await expect(app.getText('180 ÷ (3 + 1 + 2) = 30.0')).toBeVisible();
  });

  test('4. unknown minutes make a problem unknown, last and incomplete', async ({ app }) => {
    await app.addAuditWithProblem({ title: 'Untimed job', minutes: null });
    await app.addAuditWithProblem();
    await app.tapButtons(/^Problems/);
    await expect(app.getRows('Priority')).toHaveText([
      /Invoice re-entry/,
      /Untimed job.*hoursunknown.*moneyunknown.*Priorityunknown.*Incomplete/,
    ]);
    await expect(app.getTotals()).toContainText('1 problem incomplete');
  });

  test('5. with no rate, money is unknown and hours still show', async ({ app }) => {
    await app.addAuditWithProblem();
    await expect(app.getFigure('Annual money: unknown')).toBeVisible();
    await expect(app.getFigure('Annual hours: 46.0')).toBeVisible();
  });

  test.describe('and one problem in two audits', () => {
    test.beforeEach(async ({ app }) => {
      await app.addAuditWithProblem(getAnswersForHours('100'));
      await app.addAuditWithProblem(getAnswersForHours('90'));
    });

    test('6. the pair has reasons and the total excludes the smaller figure', async ({ app }) => {
      await expect(app.getFigure('Annual hours: 100.0')).toBeVisible();
      await app.tapButtons(/1 open pair/);
      await expect(app.getText('Shared title words: invoice, reentry')).toBeVisible();
      await expect(app.getText('Annual hours within 20%: 100.0 and 90.0')).toBeVisible();
    });

    test('7. marking the pair as different counts both, unmerged', async ({ app }) => {
      await app.tapButtons(/1 open pair/, 'Different', 'Go back', /^Problems/);
      await expect(app.getTotals()).toContainText('190.0');
      await expect(app.getRows('Invoice re-entry')).toHaveCount(2);
    });
  });

  test('8. estimated 50, confirmed 40 and current 10 is regressed', async ({ app }) => {
    await app.addAuditWithProblem();
    await app.tapButtons(/^Problems/, /Invoice re-entry/, 'Start improvement');
    await app.enterValue('Description', 'Link the systems');
    await app.enterValue('Estimated hours saved a year', '50');
    await app.enterValue('Confirmed hours saved a year', '40');
    await app.enterValue('Current hours saved a year', '10');
    await app.tapButtons('Save');
    for (const figure of ['Estimated: 50', 'Confirmed: 40', 'Current: 10']) {
      await expect(app.getFigure(`${figure}, 7 Jan 2027`)).toBeVisible();
    }
    await expect(app.getText('Regressed')).toBeVisible();
  });

  test('11. a full audit and an export work offline', async ({ app, page, context }) => {
    await expect(app.getText('No audits yet')).toBeVisible();
    await context.setOffline(true);

    await app.startAudit();
    await app.tapButtons(/^Duplicated work/);
    for (const { name, questions } of kinds) {
      await expect(page.getByRole('heading', { name: questions[0].prompt })).toBeVisible();
      await app.saveProblem({ title: `${name} problem` });
      await app.tapButtons(/^Move on|^Done$/);
    }
    await app.tapButtons('Finish audit', 'Go back', /^Reports & backup/);
    const backup = JSON.parse((await app.downloadFile('Export backup')).content);

    expect(backup.audits).toMatchObject([{ status: 'complete' }]);
    expect(backup.problems).toMatchObject(kinds.map(({ code }) => ({ kindCode: code })));
  });

  test('12. finishing is refused while a conversation is in progress', async ({ app }) => {
    await app.startAudit();
    await app.tapButtons(/^Waiting/);
    await app.enterValue('Title', 'Half an answer');
    await app.tapButtons('Go back', 'Skip the rest');
    await expect(app.getText(/^15 of 16/)).toBeVisible();
    await app.tapButtons('Finish audit');
    await expect(app.getDialog()).toContainText('In progress: Waiting.');
  });
});

test.describe('with the sample company', () => {
  let dataBefore;

  test.beforeEach(async ({ app }) => {
    await app.restoreBackup();
    dataBefore = await app.readSavedData();
  });

  test('9. export, erase and import restore everything', async ({ app }) => {
    const { content } = await app.downloadFile('Export backup');
    await app.tapButtons('No, not yet', 'Go back', 'Settings', 'Erase all data');
    await app.enterValue('Type the company name to confirm', 'Alder Lane Wholesale');
    await app.tapButtons('Erase all data');
    await app.pickFile('Restore from backup', content);
    await app.tapButtons('Restore');

    await expect(app.getTotals()).toContainText('2,776.3');
    const company = { ...dataBefore.company, lastBackupAt: JSON.parse(content).exportedAt };
    expect(await app.readSavedData()).toEqual({ ...dataBefore, company });
  });

  test('10. a malformed file is refused and changes nothing', async ({ app }) => {
    await app.pickFile('Import backup', '{"app": "hourmend", ');
    await expect(app.getDialog()).toContainText('This file is not valid JSON');
    expect(await app.readSavedData()).toEqual(dataBefore);
  });
});
