import { buildBackup, buildHoursFields, buildImprovement, buildProblem } from '../support/builders';
import { expect, test } from './support/fixtures';

function buildBackupWithImprovement(overrides = {}) {
  return buildBackup({
    problems: [buildProblem({ id: 'problem', ...buildHoursFields('500') })],
    improvements: [buildImprovement([], overrides)],
  });
}

async function startEntry(app, day, actionLabel, hours) {
  await app.page.clock.setSystemTime(`${day}T12:00:00Z`);
  await app.tapButtons(actionLabel);
  await app.enterValue('Hours saved a year', hours);
}

test("one improvement's year", async ({ app, page }) => {
  await app.restoreBackup(buildBackupWithImprovement());
  await app.tapButtons(/^Improvements/, /^Link the two systems/);

  await test.step('estimate', async () => {
    await startEntry(app, '2027-01-07', 'Estimate', '60');
    await app.tapButtons('Save');
    await expect(app.getFigure('Estimated: 60, 7 Jan 2027')).toBeVisible();
  });

  await test.step('revise', async () => {
    await startEntry(app, '2027-02-01', 'Estimate', '50');
    await app.tapButtons('Save');
    await expect(app.getText('Estimated was revised from 60 h to 50 h.')).toBeVisible();
  });

  await test.step('confirm and schedule a check', async () => {
    await startEntry(app, '2027-03-01', 'Confirm', '40');
    await app.tapButtons('Save', /^In 90 days/);
    await expect(app.getText('Confirmed is 10 h below estimated (50 − 40)')).toBeVisible();
    await expect(app.getText('30 May 2027, due in 90 days')).toBeVisible();
  });

  await test.step('hold, which clears the due check', async () => {
    await startEntry(app, '2027-06-01', 'Re-check', '40');
    await app.tapButtons('Save', 'Not now');
    await expect(app.getText('Holding')).toBeVisible();
    await expect(app.getButton(/^Next check/)).toContainText('Not set');
  });

  await test.step('regress', async () => {
    await startEntry(app, '2027-08-20', 'Re-check', '10');
    await app.enterValue('What changed?', 'The link was switched off.');
    await app.tapButtons('Save', 'Not now');
    await expect(app.getText('Regressed')).toBeVisible();
    await expect(app.getText('Current is 30 h below confirmed (40 − 10)')).toBeVisible();
  });

  await test.step('back-date', async () => {
    await startEntry(app, '2027-08-25', 'Re-check', '45');
    await app.pickDay('Date measured', 2);
    await app.tapButtons('Save', 'Not now');
    await expect(app.getText(/A later check is still the current figure/)).toBeVisible();
    await expect(app.getFigure('Current: 10, 20 Aug 2027')).toBeVisible();
  });

  await test.step('recover', async () => {
    await startEntry(app, '2027-10-01', 'Re-check', '41');
    await app.tapButtons('Save', 'Not now');
    await expect(app.getText('Holding')).toBeVisible();
  });

  await test.step('correct a typo', async () => {
    await startEntry(app, '2027-12-01', 'Re-check', '4.2');
    await app.tapButtons('Save', 'Not now', /^Correct Check: 4.2 h/);
    await app.enterValue('Hours saved a year', '42');
    await app.tapButtons('Save');
    await expect(app.getDialog()).toContainText('This clears the regression');
    await app.tapButtons('Save correction');
    await expect(app.getFigure('Current: 42, 1 Dec 2027')).toBeVisible();
  });

  await test.step('restart', async () => {
    await page.reload();
    await app.tapButtons(/^Improvements/, /^Link the two systems/);
    await expect(page.getByText(/^\w+: \d+ h$/)).toHaveText([
      'Check: 42 h',
      'Check: 41 h',
      'Check: 10 h',
      'Check: 45 h',
      'Check: 40 h',
      'Confirmed: 40 h',
      'Estimated: 50 h',
      'Estimated: 60 h',
    ]);
    await expect(app.getText('The link was switched off.')).toBeVisible();
  });
});

for (const [timezoneId, utcOffset] of [
  ['America/Los_Angeles', '-08:00'],
  ['Australia/Sydney', '+11:00'],
]) {
  test.describe(`in ${timezoneId}, with a check scheduled for 8 January`, () => {
    test.use({ timezoneId });
    test.beforeEach(({ app }) =>
      app.restoreBackup(buildBackupWithImprovement({ nextCheckAt: '2027-01-08' })),
    );

    for (const { localTime, dayText, dueText } of [
      { localTime: '2027-01-07T23:55', dayText: '7 Jan 2027', dueText: 'due tomorrow' },
      { localTime: '2027-01-08T00:01', dayText: '8 Jan 2027', dueText: 'due today' },
    ]) {
      test.describe(`at ${localTime}`, () => {
        test.beforeEach(async ({ app, page }) => {
          await page.clock.setSystemTime(localTime + utcOffset);
          await app.tapButtons(/^Improvements/, /^Link the two systems/);
        });

        test(`the check is ${dueText}`, async ({ app }) => {
          await expect(app.getText(`8 Jan 2027, ${dueText}`)).toBeVisible();
        });

        test(`a new figure is dated ${dayText}`, async ({ app }) => {
          await app.tapButtons('Confirm');
          await app.enterValue('Hours saved a year', '40');
          await app.tapButtons('Save', /^Keep/);
          await expect(app.getFigure(`Confirmed: 40, ${dayText}`)).toBeVisible();
        });

        test('the calendar returns the day that was tapped', async ({ app }) => {
          await app.tapButtons('Confirm');
          await app.pickDay('Date measured', 5);
          await expect(app.getButton('Date measured: 5 Jan 2027')).toBeVisible();
        });
      });
    }

    test('Home shows the check once midnight passes', async ({ app, page }) => {
      await page.clock.setSystemTime(`2027-01-07T23:55${utcOffset}`);
      await page.reload();
      await expect(app.getText('1 tracked')).toBeVisible();
      await expect(app.getText('1 check due')).toBeHidden();
      await page.clock.fastForward('06:00');
      await expect(app.getText('1 check due')).toBeVisible();
    });
  });
}
