import sample from '../../dev/sample/wholesaler.json';
import {
  failNextCommit,
  failNextStatement,
  getCommitCount,
  reloadBeforeCommit,
} from './support/database-faults';
import { expect, test } from './support/fixtures';
import { prepareWriteAction, WRITE_ACTIONS } from './support/write-actions';

const DOUBLE_TAP_OPTIONS = { delay: 60 };

test.describe('a failed write shows an error, keeps the form, and can be retried', () => {
  for (const action of WRITE_ACTIONS) {
    test(action.name, async ({ app, page }) => {
      await prepareWriteAction(app, action);
      await failNextCommit(page);

      await app.tapButtons(action.button);
      await expect(app.getText(/could not be saved/)).toBeVisible();
      await expect(app.getText(action.expectedText)).toBeHidden();
      if (action.field) await expect(app.getInput(action.field[0])).toHaveValue(action.field[1]);

      if (action.dialogButton) await app.tapButtons(action.dialogButton);
      await app.tapButtons(action.button);
      await expect(app.getText(action.expectedText)).toBeVisible();
    });
  }
});

test('a write can be retried after one of its statements fails', async ({ app, page }) => {
  const action = WRITE_ACTIONS.find(({ name }) => name === 'record a figure');
  await prepareWriteAction(app, action);
  await failNextStatement(page);
  await app.tapButtons(action.button);
  await expect(app.getText(/could not be saved/)).toBeVisible();

  await app.tapButtons(action.button);

  await expect(app.getText(action.expectedText)).toBeVisible();
});

test.describe('a double tap writes once', () => {
  for (const action of WRITE_ACTIONS) {
    test(action.name, async ({ app, page }) => {
      await prepareWriteAction(app, action);
      const commitCountBefore = await getCommitCount(page);

      await app.getButton(action.button).dblclick(DOUBLE_TAP_OPTIONS);

      await expect(app.getText(action.expectedText)).toBeVisible();
      expect(await getCommitCount(page)).toBe(commitCountBefore + 1);
    });
  }
});

test.describe('a double tap shares once', () => {
  for (const buttonName of ['Share PDF report', 'Share text report', 'Export backup']) {
    test(buttonName, async ({ app, page }) => {
      await app.restoreBackup();
      await app.tapButtons(/^Reports & backup/);
      let shareCount = 0;
      page.on('download', () => shareCount++).on('frameattached', () => shareCount++);

      await app.getButton(buttonName).dblclick(DOUBLE_TAP_OPTIONS);
      await expect(app.getText(/^Preparing/)).toBeHidden();

      await expect.poll(() => shareCount).toBe(1);
    });
  }
});

test.describe('a reload before the commit loses nothing and doubles nothing', () => {
  for (const name of ['save a problem', 'record a figure', 'import a backup', 'erase all data']) {
    test(name, async ({ app, page }) => {
      const action = WRITE_ACTIONS.find((candidate) => candidate.name === name);
      await prepareWriteAction(app, action);

      await reloadBeforeCommit(page, () => app.tapButtons(action.button));

      await expect(app.getTotals()).toContainText('2,776.3');
      const { problems, improvements, improvementEntries } = sample;
      expect(await app.readSavedData()).toMatchObject({
        problems,
        improvements,
        improvementEntries,
      });
    });
  }
});

test.describe('in a conversation', () => {
  test.beforeEach(async ({ app }) => {
    await app.setUpCompany();
    await app.startAudit();
    await app.tapButtons(/^Waiting/);
  });

  test('a reload during a save keeps the draft', async ({ app, page }) => {
    await app.answerScript();
    await expect(app.getButton('Save problem')).toBeVisible();
    await reloadBeforeCommit(page, () => app.tapButtons('Save problem'));
    await app.tapButtons(/^Audits/, /^Accounts office/, /^Waiting/);
    await expect(app.getText(/That comes to 46\.0 hours/)).toBeVisible();
  });

  test('a failed autosave keeps the typed text', async ({ app, page }) => {
    await failNextCommit(page);
    await app.enterValue('Title', 'Half an answer');
    await expect(app.getText(/The draft could not be saved/)).toBeVisible();
    await app.tapButtons('Go back', /^Waiting.*In progress/);
    await expect(app.getInput('Title')).toHaveValue('Half an answer');
  });
});

test('a failed write does not record a backup', async ({ app, page }) => {
  await app.restoreBackup();
  await failNextCommit(page);
  await app.tapButtons(/^Reports & backup/, 'Export backup', 'Yes, it is saved');
  await expect(app.getText(/could not be saved/)).toBeVisible();
  await expect(app.getText('Last backup: 18 Dec 2026')).toBeVisible();
});

test.describe('going back with unsaved edits asks first', () => {
  const formActions = WRITE_ACTIONS.filter(
    ({ name, field }) => field && !['erase all data', 'set up the company'].includes(name),
  );
  for (const action of formActions) {
    test(action.name, async ({ app }) => {
      const [label, text] = action.field;
      await prepareWriteAction(app, action);

      await app.tapButtons('Go back', 'Keep editing');
      await expect(app.getInput(label)).toHaveValue(text);

      await app.tapButtons('Go back', 'Discard changes');
      await expect(app.page.getByLabel(label, { exact: true })).toHaveCount(0);
    });
  }
});
