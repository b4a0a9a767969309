import kinds from '../../assets/friction-kinds.json';
import { waitForDatabaseIdle } from './support/database-faults';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.setUpCompany();
  await app.startAudit();
  await app.tapButtons(/^Duplicated work/);
});

async function restartAndResume(app) {
  await waitForDatabaseIdle(app.page);
  await app.page.reload();
  await app.tapButtons(/^Audits/, /^Accounts office/, /^Duplicated work.*In progress/);
}

test('a restart in mid-answer resumes at that step with that text', async ({ app, page }) => {
  await app.enterValue('Title', 'Invoice re-entry');
  await app.advanceToQuestion(2);
  await page.keyboard.type('The two systems were nev');
  await page.clock.runFor(1000);

  await restartAndResume(app);

  await expect(app.getInput('Why is it done twice?')).toHaveValue('The two systems were nev');
});

test('a restart on the review step resumes there', async ({ app }) => {
  await app.answerScript();
  await expect(app.getButton('Save problem')).toBeVisible();
  await restartAndResume(app);
  await expect(app.getText('46 × 30 × 2 ÷ 60 = 46.0')).toBeVisible();
});

test('each step starts with the focus in its field', async ({ app, page }) => {
  await page.keyboard.type('Invoice re-entry');
  await app.tapButtons('Next');
  await expect(app.getInput('Why is it done twice?')).toBeFocused();
});

test('the title is required', async ({ app }) => {
  await app.tapButtons('Next');
  await expect(app.getText('Title cannot be blank')).toBeVisible();
});

test('Back keeps the earlier answer', async ({ app }) => {
  await app.enterValue('Title', 'Invoice re-entry');
  await app.tapButtons('Next', 'Back');
  await expect(app.getInput('Title')).toHaveValue('Invoice re-entry');
});

test.describe('on a number step', () => {
  test.beforeEach(async ({ app }) => {
    await app.enterValue('Title', 'Invoice re-entry');
    for (const questionNumber of [2, 3, 4]) await app.advanceToQuestion(questionNumber);
  });

  test('Next needs a number or "I don\'t know"', async ({ app }) => {
    await app.tapButtons('Next');
    await expect(app.getText("Type a number, or choose “I don't know”")).toBeVisible();
  });

  test('an ambiguous number names both readings', async ({ app }) => {
    await app.enterValue('How many times', '1,499');
    await app.tapButtons('Next');
    await expect(app.getText(/Type 1499 or 1\.499/)).toBeVisible();
  });

  test('"I don\'t know" needs no period', async ({ app }) => {
    await app.enterValue('How many times', null);
    await app.tapButtons('Next');
    await expect(app.getText('Question 5 of 7')).toBeVisible();
  });

  test('the field and Next stay in view when the keyboard shrinks the page', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 340 });
    await expect(app.getInput('How many times')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Next')).toBeInViewport({ ratio: 1 });
  });
});

test('an answer can be changed from the review', async ({ app }) => {
  await app.answerScript();
  await app.tapButtons(/30 minutes/);
  await app.enterValue('Minutes each time', '7,5');
  await app.tapButtons('Next', 'Next', 'Next');
  await expect(app.getText('46 × 7.5 × 2 ÷ 60 = 11.5')).toBeVisible();
});

test('a discarded draft leaves the kind not started', async ({ app }) => {
  await app.enterValue('Title', 'Invoice re-entry');
  await app.tapButtons('Next', 'Discard draft', 'Discard');
  await expect(app.getInput('Title')).toBeEmpty();
  await app.tapButtons('Go back');
  await expect(app.getButton(/^Duplicated work/)).toContainText('Not started');
});

test('"Nothing here" asks before it discards typed text', async ({ app }) => {
  await app.enterValue('Title', 'Half an answer');
  await app.tapButtons('Nothing here', 'Keep draft');
  await expect(app.getInput('Title')).toHaveValue('Half an answer');
});

test('skipping with a draft asks first, and marks the row', async ({ app }) => {
  await app.enterValue('Title', 'Half an answer');
  await app.tapButtons('Skip', 'Skip conversation');
  await expect(app.getInput('Title')).toBeEmpty();
  await app.tapButtons('Go back');
  await expect(app.getButton(/^Duplicated work/)).toContainText('Unsaved draft');
});

test('typing and then clearing the text leaves a done kind done', async ({ app }) => {
  await app.tapButtons('Nothing here');
  await expect(app.getText('Manual transfer')).toBeVisible();
  await app.tapButtons('Go back', /^Duplicated work/);
  await app.enterValue('Title', 'x');
  await app.enterValue('Title', '');
  await app.tapButtons('Go back');
  await waitForDatabaseIdle(app.page);
  await expect(app.getButton(/^Duplicated work/)).toContainText('Done');
});

test('discarding a draft leaves a finished audit finished', async ({ app }) => {
  await app.tapButtons('Go back', 'Skip the rest');
  await expect(app.getButton('Skip the rest')).toBeHidden();
  await app.tapButtons('Finish audit');
  await expect(app.getText('Complete')).toBeVisible();

  await app.tapButtons(/^Duplicated work/);
  await app.enterValue('Title', 'Half an answer');
  await app.tapButtons('Next', 'Discard draft', 'Discard');
  await expect(app.getInput('Title')).toBeEmpty();
  await app.tapButtons('Go back');
  await expect(app.getButton('Reopen audit')).toBeVisible();
});

test('an audit that finds nothing takes 18 taps', async ({ app }) => {
  for (const { name } of kinds) {
    await expect(app.getText(name)).toBeVisible();
    await app.tapButtons('Nothing here');
  }
  await app.tapButtons('Finish audit');
  await expect(app.getText('Complete')).toBeVisible();
});

test('a kind can hold several problems', async ({ app }) => {
  await app.saveProblem({ title: 'First' });
  await app.tapButtons('Add another problem');
  await app.saveProblem({ title: 'Second' });
  await app.tapButtons('Go back');
  await expect(app.getButton(/^Duplicated work/)).toContainText('2 problems');
});

test('editing a saved problem leaves the draft as it was', async ({ app }) => {
  await app.saveProblem({ title: 'First' });
  await app.tapButtons('Add another problem');
  await app.enterValue('Title', 'Half of the second');
  await app.tapButtons('Edit First');
  await app.enterValue('Title', 'First, edited');
  await app.tapButtons('Save');
  await expect(app.getButton('Edit First, edited')).toBeVisible();
  await expect(app.getInput('Title')).toHaveValue('Half of the second');
});

test('a save that makes a pair says so and stays in the conversation', async ({ app }) => {
  await app.saveProblem();
  await app.tapButtons('Go back', 'Go back');
  await app.startAudit('Warehouse');
  await app.tapButtons(/^Duplicated work/);
  await app.saveProblem();
  await expect(app.getText(/It looks like 1 problem from another audit/)).toBeVisible();
});
