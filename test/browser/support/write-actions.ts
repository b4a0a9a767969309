import { buildBackup } from '../../support/builders';
import type { AppDriver } from './app-driver';

interface WriteAction {
  name: string;
  /** Navigates from the sample company's Home to the screen that has `button`. */
  openScreen: (app: AppDriver) => Promise<void>;
  /** The label and text of a field that is filled in before `button` is tapped. */
  field?: [string, string];
  /** Opens the confirmation dialog that has `button`. */
  dialogButton?: string | RegExp;
  button: string | RegExp;
  /** Text that is visible after exactly one successful write. */
  expectedText: string | RegExp;
}

const HOURS_FIELD: [string, string] = ['Hours saved a year', '77'];

async function openNewAudit(app: AppDriver, ...buttons) {
  await app.startAudit('New team');
  await app.tapButtons(...buttons);
}

async function openReview(app: AppDriver, ...buttons) {
  await openNewAudit(app, /^Waiting/);
  await app.answerScript();
  await app.getButton('Save problem').waitFor();
  await app.tapButtons(...buttons);
}

function openImprovement(app: AppDriver, ...buttons) {
  return app.tapButtons('1 check due', /^Cut the sales pack/, ...buttons);
}

/** One entry for each button that writes. */
export const WRITE_ACTIONS: WriteAction[] = [
  {
    name: 'create an audit',
    openScreen: (app) => app.tapButtons('New audit'),
    field: ['Title', 'New team'],
    button: 'Start audit',
    expectedText: /^0 of 16/,
  },
  {
    name: 'edit an audit',
    openScreen: (app) => app.tapButtons(/^Audits/, /^Sales desk/, 'Edit'),
    field: ['Respondent role', 'Telesales'],
    button: 'Save',
    expectedText: 'Telesales · 2 Feb 2026',
  },
  {
    name: 'reopen an audit',
    openScreen: (app) => app.tapButtons(/^Audits/, /^Sales desk/),
    button: 'Reopen audit',
    expectedText: 'Draft',
  },
  {
    name: 'delete an audit',
    openScreen: (app) => app.tapButtons(/^Audits/, /^Sales desk/),
    dialogButton: 'Delete audit',
    button: 'Delete',
    expectedText: 'Warehouse floor',
  },
  {
    name: 'skip the rest',
    openScreen: (app) => openNewAudit(app),
    button: 'Skip the rest',
    expectedText: /^16 of 16/,
  },
  {
    name: 'finish an audit',
    async openScreen(app) {
      await openNewAudit(app, 'Skip the rest');
      await app.getText(/^16 of 16/).waitFor();
    },
    button: 'Finish audit',
    expectedText: 'Complete',
  },
  {
    name: 'answer "Nothing here"',
    openScreen: (app) => openNewAudit(app, /^Waiting/),
    button: 'Nothing here',
    expectedText: 'Reporting overhead',
  },
  {
    name: 'skip a kind',
    openScreen: (app) => openNewAudit(app, /^Waiting/),
    button: 'Skip',
    expectedText: 'Reporting overhead',
  },
  {
    name: 'discard a draft',
    openScreen: (app) => openReview(app),
    dialogButton: 'Discard draft',
    button: 'Discard',
    expectedText: 'Question 1 of 7',
  },
  {
    name: 'save a problem',
    openScreen: (app) => openReview(app),
    button: 'Save problem',
    expectedText: '1 problem saved',
  },
  {
    name: 'move on to the next kind',
    openScreen: (app) => openReview(app, 'Save problem'),
    button: /^Move on/,
    expectedText: 'Reporting overhead',
  },
  {
    name: 'edit a problem',
    openScreen: (app) => app.tapButtons(/^Problems/, /Pickers wait/, 'Edit'),
    field: ['Minutes each time', '30'],
    button: 'Save',
    expectedText: '230 × 30 × 5 ÷ 60 = 575.0',
  },
  {
    name: 'delete a problem',
    openScreen: (app) => app.tapButtons(/^Problems/, /Every carton/),
    dialogButton: 'Delete problem',
    button: 'Delete',
    expectedText: '18 problems',
  },
  {
    name: 'decide a pair',
    openScreen: (app) => app.tapButtons(/^Duplicate review/),
    button: 'Different',
    expectedText: 'Decided (3)',
  },
  {
    name: 'reopen a pair',
    async openScreen(app) {
      await app.tapButtons(/^Duplicate review/);
      await app.selectOption('Decided (2)');
    },
    button: 'Reopen',
    expectedText: 'Decided (1)',
  },
  {
    name: 'create an improvement',
    openScreen: (app) => app.tapButtons(/^Problems/, /Every carton/, 'Start improvement'),
    field: ['Description', 'Tape once'],
    button: 'Save',
    expectedText: 'Not confirmed',
  },
  {
    name: 'edit an improvement',
    openScreen: (app) => openImprovement(app, 'Edit'),
    field: ['Current hours saved a year', '140'],
    button: 'Save',
    expectedText: 'Holding',
  },
  {
    name: 'delete an improvement',
    openScreen: (app) => openImprovement(app),
    dialogButton: 'Delete improvement',
    button: 'Delete',
    expectedText: 'All 6',
  },
  {
    name: 'record a figure',
    openScreen: (app) => openImprovement(app, 'Re-check'),
    field: HOURS_FIELD,
    button: 'Save',
    expectedText: 'When will you check again?',
  },
  {
    name: 'correct an entry',
    openScreen: (app) => openImprovement(app, /^Correct Check: 90 h/),
    field: HOURS_FIELD,
    button: 'Save',
    expectedText: 'Check: 77 h',
  },
  {
    name: 'delete an entry',
    openScreen: (app) => openImprovement(app),
    dialogButton: /^Delete Check: 90 h/,
    button: 'Delete',
    expectedText: 'Current is 20 h below confirmed (140 − 120)',
  },
  {
    name: 'schedule a check',
    openScreen: (app) => openImprovement(app, /^Next check/),
    button: /^In 30 days/,
    expectedText: /due in 30 days/,
  },
  {
    name: 'save a due check',
    openScreen: (app) => app.tapButtons('1 check due', /^Go through/),
    field: ['Hours it saves a year now', '77'],
    button: 'Save check',
    expectedText: 'All caught up',
  },
  {
    name: 'save the settings',
    openScreen: (app) => app.tapButtons('Settings'),
    field: ['Company name', 'Renamed'],
    button: 'Save',
    expectedText: 'Renamed',
  },
  {
    name: 'import a backup',
    async openScreen(app) {
      await app.tapButtons(/^Reports & backup/);
      await app.pickFile('Import backup', JSON.stringify(buildBackup()));
    },
    button: 'Replace all data',
    expectedText: 'None found yet',
  },
  {
    name: 'erase all data',
    openScreen: (app) => app.tapButtons('Settings', 'Erase all data'),
    field: ['Type the company name to confirm', 'Alder Lane Wholesale'],
    button: 'Erase all data',
    expectedText: 'Restore from backup',
  },
  {
    name: 'set up the company',
    async openScreen(app) {
      await app.tapButtons('Settings', 'Erase all data');
      await app.enterValue('Type the company name to confirm', 'Alder Lane Wholesale');
      await app.tapButtons('Erase all data');
    },
    field: ['Company name', 'New company'],
    button: 'Save',
    expectedText: 'No audits yet',
  },
];

export async function prepareWriteAction(
  app: AppDriver,
  { openScreen, field, dialogButton, button }: WriteAction,
) {
  await app.restoreBackup();
  await openScreen(app);
  if (field) await app.enterValue(...field);
  if (dialogButton) await app.tapButtons(dialogButton);
  await app.getButton(button).waitFor();
}
