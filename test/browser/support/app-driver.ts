import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import sample from '../../../dev/sample/wholesaler.json';

const DEFAULT_ANSWERS = {
  title: 'Invoice re-entry',
  count: '1',
  period: 'a week',
  minutes: '30',
  people: '2',
  scores: [3, 1, 2],
};

/** Operates the app through its visible controls. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  getInput(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Covered screens stay in the document, so the match is limited to visible text. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  /** Finds a labelled figure, such as "Annual hours: 46.0". */
  getFigure(name: string | RegExp) {
    return this.page.getByRole('group', { name, exact: true }).first();
  }

  getTotals() {
    return this.page.getByRole('region', { name: 'Totals' });
  }

  getDialog() {
    return this.page.getByRole('dialog');
  }

  getRows(text: string) {
    return this.page.getByRole('button').filter({ hasText: text });
  }

  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).click();
  }

  async selectOption(name: string | RegExp) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** A `value` of `null` selects "I don't know". */
  async enterValue(label: string, value: string | null) {
    if (value === null) await this.page.getByRole('checkbox', { name: label }).click();
    else await this.getInput(label).fill(value);
  }

  async pickDay(fieldLabel: string, dayOfMonth: number) {
    await this.tapButtons(new RegExp(`^${fieldLabel}`));
    await this.page
      .getByTestId(new RegExp(`day-${await this.getCalendarMonthId()}-${dayOfMonth}$`))
      .click();
  }

  private getCalendarMonthId() {
    return this.page.evaluate(() => `${new Date().getFullYear()}-${new Date().getMonth()}`);
  }

  async setUpCompany() {
    await this.page.goto('/');
    await this.enterValue('Company name', 'Test Company');
    await this.tapButtons('Save');
  }

  async startAudit(title = 'Accounts office') {
    await this.tapButtons('New audit');
    await this.enterValue('Title', title);
    await this.tapButtons('Start audit');
  }

  /** Presses the keyboard's Next key in the focused input, and waits for the next question. */
  async advanceToQuestion(questionNumber: number) {
    await this.page.getByRole('textbox').press('Enter');
    await expect(this.getText(`Question ${questionNumber} of 7`)).toBeVisible();
  }

  /** Answers every question of the open conversation, and stops on the review step. */
  async answerScript(overrides = {}) {
    const { title, count, period, minutes, people, scores } = { ...DEFAULT_ANSWERS, ...overrides };
    await this.enterValue('Title', title);
    for (const questionNumber of [2, 3, 4]) await this.advanceToQuestion(questionNumber);
    await this.enterValue('How many times', count);
    await this.selectOption(period);
    await this.advanceToQuestion(5);
    await this.enterValue('Minutes each time', minutes);
    await this.advanceToQuestion(6);
    await this.enterValue('People each time', people);
    await this.advanceToQuestion(7);
    for (const [index, name] of ['Effort', 'Risk', 'Disruption'].entries()) {
      await this.selectOption(`${name} ${scores[index]}`);
    }
    await this.tapButtons('Next');
  }

  async saveProblem(answers = {}) {
    await this.answerScript(answers);
    await this.tapButtons('Save problem');
    await expect(this.getButton('Add another problem')).toBeVisible();
  }

  /** Starts and ends on Home. */
  async addAuditWithProblem(answers = {}) {
    await this.startAudit();
    await this.tapButtons(/^Duplicated work/);
    await this.saveProblem(answers);
    await this.tapButtons('Go back', 'Go back');
  }

  async pickFile(buttonName: string, content: string) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButtons(buttonName),
    ]);
    await fileChooser.setFiles({
      name: 'attachment',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  /** Starts on first run and ends on Home. */
  async restoreBackup(backup: object = sample) {
    await this.page.goto('/');
    await this.pickFile('Restore from backup', JSON.stringify(backup));
    await this.tapButtons('Restore');
    await expect(this.getButton('Settings')).toBeVisible();
  }

  async downloadFile(buttonName: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapButtons(buttonName),
    ]);
    return {
      name: download.suggestedFilename(),
      content: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Restarts the app and exports its data. Ends on Reports & backup. */
  async readSavedData() {
    await this.page.reload();
    await this.tapButtons(/^Reports & backup/);
    const { exportedAt, ...savedData } = JSON.parse(
      (await this.downloadFile('Export backup')).content,
    );
    await this.tapButtons('No, not yet');
    return savedData;
  }
}
