import { buildBackup } from '../../support/builders';
import type { AppDriver } from './app-driver';

/** Called once for each screen or dialog, after `readyText` has appeared. */
type InspectScreen = (name: string, readyText: string | RegExp) => Promise<void>;

export async function visitFirstRunScreens(app: AppDriver, inspectScreen: InspectScreen) {
  await app.page.goto('/');
  await app.tapButtons('Save');
  await inspectScreen('setup', 'Company name cannot be blank');
  await app.pickFile('Restore from backup', '');
  await inspectScreen('import-refusal', 'This file is empty');
  await app.setUpCompany();
  await inspectScreen('home', 'No audits yet');
  await app.tapButtons(/^Improvements/);
  await inspectScreen('improvements', 'No improvements yet');
  await app.tapButtons('Go back', /^Problems/);
  await inspectScreen('problems', 'No problems yet');
  await app.tapButtons('Go to audits');
  await inspectScreen('audits', 'No audits yet');
  await app.tapButtons('New audit');
  await app.enterValue('Title', 'Accounts office');
  await inspectScreen('audit-form', 'Respondent role');
  await app.tapButtons(/^Date/);
  await inspectScreen('calendar', 'January 2027');
  await app.tapButtons('Cancel', 'Start audit', 'Finish audit');
  await inspectScreen('finish-refusal', /^Not started:/);
  await app.tapButtons('OK', /^Manual transfer/);
  await inspectScreen('question-1', 'Question 1 of 7');
  await app.answerScript({ minutes: null });
  await inspectScreen('review', 'minutes not known');
  for (const questionNumber of [7, 6, 5, 4, 3]) {
    await app.tapButtons('Back');
    await inspectScreen(`question-${questionNumber}`, `Question ${questionNumber} of 7`);
  }
}

export async function visitProblemScreens(app: AppDriver, inspectScreen: InspectScreen) {
  await inspectScreen('home', 'Lost to friction each year');
  await app.tapButtons(/^Audits/);
  await inspectScreen('audits', /of 16/);
  await app.tapButtons(/12 Jan 2026/);
  await inspectScreen('conversation-list', 'Duplicated work');
  await app.tapButtons('Delete audit');
  await inspectScreen('delete-audit', 'Delete this audit?');
  await app.tapButtons('Cancel', /^Duplicated work/);
  await inspectScreen('saved-problems', 'Add another problem');
  await app.tapButtons('Go back', 'Go back', 'Go back', /^Duplicate review/);
  await inspectScreen('duplicates', 'Why they look alike');
  await app.tapButtons('Go back', /^Problems/);
  await inspectScreen('problems', 'Priority');
  await app.tapButtons(/^Audit:/);
  await inspectScreen('audit-filter', 'All audits');
  await app.tapButtons('Cancel', /Priority/);
  await inspectScreen('problem', 'Answers');
  await app.tapButtons('Edit');
  await inspectScreen('problem-edit', 'Disruption');
}

export async function visitImprovementScreens(app: AppDriver, inspectScreen: InspectScreen) {
  await app.tapButtons(/^Improvements/);
  await inspectScreen('improvements', /^Like for like/);
  await app.tapButtons(/^Go through/);
  await inspectScreen('checks-due', 'Save check');
  await app.tapButtons('Skip');
  await inspectScreen('checks-done', /still due/);
  await app.tapButtons('Done', /Regressed/);
  await inspectScreen('improvement', 'History');
  await app.tapButtons(/^Next check/);
  await inspectScreen('next-check', 'On a date');
  await app.tapButtons('Not now', 'Re-check');
  await app.enterValue('Hours saved a year', '5');
  await inspectScreen('re-check', 'What changed?');
  await app.tapButtons('Go back');
  await inspectScreen('discard-changes', 'Keep editing');
  await app.tapButtons('Discard changes', 'Edit');
  await inspectScreen('improvement-form', 'Notes');
  await app.tapButtons(/^Problem:/);
  await inspectScreen('problem-picker', 'Choose a problem');
}

export async function visitSettingsScreens(app: AppDriver, inspectScreen: InspectScreen) {
  await app.tapButtons(/^Reports & backup/);
  await inspectScreen('reports', 'Share PDF report');
  await app.pickFile('Import backup', JSON.stringify(buildBackup()));
  await inspectScreen('import-preview', 'Replace all data');
  await app.tapButtons('Export backup first');
  await inspectScreen('export-question', 'Yes, it is saved');
  await app.tapButtons('No, not yet', 'Cancel', 'Go back', 'Settings');
  await inspectScreen('settings', 'Currency code');
  await app.tapButtons('Erase all data');
  await inspectScreen('erase', /^This cannot be undone/);
}
