import kinds from '../../../assets/friction-kinds.json';
import { findNextUnfinishedKind, listKindProgress } from '../../../src/lib/audits';
import { describeAuditDependents, findAuditRows } from '../../../src/lib/dependents';
import { createInitialDraft } from '../../../src/lib/problem-draft';
import { deleteAudit, finishAudit, skipRemainingKinds } from '../../../src/services/audits';
import {
  completeConversation,
  discardDraft,
  saveDraft,
  skipConversation,
} from '../../../src/services/conversations';
import { createProblem, updateProblem } from '../../../src/services/problems';
import { getConversationKey } from '../../../src/storage/storage';
import { buildProblemInput, formatter } from '../../support/builders';
import {
  addAudit,
  createCompanyServices,
  createRestoredServices,
} from '../../support/test-services';

const DRAFT_STATE = {
  draft: { ...createInitialDraft(kinds[2]), title: 'Half typed' },
  stepIndex: 3,
};

let services, auditId, conversationId;

beforeEach(async () => {
  services = await createCompanyServices();
  auditId = await addAudit(services);
  conversationId = { auditId, kindCode: 'waiting' };
});

function readConversation() {
  return services.database.getRow('conversations', getConversationKey(conversationId));
}

function readAudit() {
  return services.database.getRow('audits', auditId);
}

describe('finishing an audit', () => {
  test('names the kinds in progress before those not started', async () => {
    await saveDraft(services, conversationId, DRAFT_STATE);
    expect(await finishAudit(services, auditId)).toEqual([
      'In progress: Waiting.',
      expect.stringMatching(
        /^Not started: Duplicated work, Manual transfer, Reporting overhead, .* and Tool gaps\.$/,
      ),
    ]);
  });

  test('leaves an unfinished audit as a draft', async () => {
    await finishAudit(services, auditId);
    expect(await readAudit()).toMatchObject({ status: 'draft' });
  });

  test('succeeds once every kind is done or skipped', async () => {
    await createProblem(services, conversationId, buildProblemInput());
    await skipRemainingKinds(services, auditId);
    await finishAudit(services, auditId);
    expect(await readAudit()).toMatchObject({ status: 'complete' });
  });

  test('is undone by starting a draft', async () => {
    await skipRemainingKinds(services, auditId);
    await finishAudit(services, auditId);
    await saveDraft(services, conversationId, DRAFT_STATE);
    expect(await readAudit()).toMatchObject({ status: 'draft' });
  });
});

describe.each([
  ['discardDraft', discardDraft],
  ['completeConversation', completeConversation],
])('when every other kind is skipped, %s', (_name, removeDraft) => {
  beforeEach(async () => {
    await skipRemainingKinds(services, auditId);
    await saveDraft(services, conversationId, DRAFT_STATE);
  });

  test.each(['complete', 'draft'])('restores the audit status "%s"', async (status) => {
    await removeDraft(services, conversationId, { audit: status, conversation: 'skipped' });
    expect(await readAudit()).toMatchObject({ status });
  });

  test('does not complete the audit once another kind is in progress', async () => {
    await saveDraft(services, { auditId, kindCode: 'rework' }, DRAFT_STATE);
    await removeDraft(services, conversationId, { audit: 'complete', conversation: 'skipped' });
    expect(await readAudit()).toMatchObject({ status: 'draft' });
  });
});

describe('a draft', () => {
  beforeEach(() => saveDraft(services, conversationId, DRAFT_STATE));

  test('is not affected by skipping the remaining kinds', async () => {
    await skipRemainingKinds(services, auditId);
    expect(await readConversation()).toMatchObject({ status: 'in_progress', ...DRAFT_STATE });
  });

  test('is kept when its conversation is skipped', async () => {
    await skipConversation(services, conversationId);
    expect(await readConversation()).toMatchObject({ status: 'skipped', ...DRAFT_STATE });
  });

  test('is removed when its problem is saved', async () => {
    await createProblem(services, conversationId, buildProblemInput());
    expect(await readConversation()).toMatchObject({ status: 'done', stepIndex: 0, draft: null });
  });

  test('leaves the kind not started when it is discarded', async () => {
    await discardDraft(services, conversationId);
    expect(await readConversation()).toMatchObject({ status: 'not_started', draft: null });
  });
});

describe('a saved problem', () => {
  let problemId;

  beforeEach(async () => {
    ({ problemId } = await createProblem(services, conversationId, buildProblemInput()));
  });

  test('is kept when its conversation is skipped', async () => {
    await skipConversation(services, conversationId);
    expect(await services.database.listRows('problems')).toMatchObject([{ id: problemId }]);
  });

  test('can be edited without changing the draft', async () => {
    await saveDraft(services, conversationId, DRAFT_STATE);
    await updateProblem(
      services,
      problemId,
      buildProblemInput({ title: 'Edited', kindCode: 'waiting' }),
    );
    expect(await readConversation()).toMatchObject(DRAFT_STATE);
  });

  test('marks the kind that it moves to as done', async () => {
    await updateProblem(services, problemId, buildProblemInput({ kindCode: 'rework' }));
    const key = getConversationKey({ auditId, kindCode: 'rework' });
    expect(await services.database.getRow('conversations', key)).toMatchObject({ status: 'done' });
  });

  test('has an earlier createdAt than the next one, even if the clock goes back', async () => {
    services.setToday('2020-01-01');
    await createProblem(services, conversationId, buildProblemInput());
    const [first, second] = await services.database.listRows('problems');
    expect(Date.parse(second.createdAt)).toBeGreaterThan(Date.parse(first.createdAt));
  });
});

test('the next unfinished kind wraps around and passes finished kinds', async () => {
  await skipConversation(services, { auditId, kindCode: 'duplicated_work' });
  const progress = listKindProgress(services.storage.getSnapshot(), auditId);
  expect(findNextUnfinishedKind(progress, 'tool_gaps').code).toBe('manual_transfer');
});

describe("deleting the sample's sales audit", () => {
  beforeEach(async () => {
    services = await createRestoredServices();
  });

  test('is described with everything that goes with it', () => {
    expect(
      describeAuditDependents(findAuditRows(services.storage.getSnapshot(), 'a03'), formatter),
    ).toEqual([
      '5 problems',
      '1 duplicate pair',
      'The improvement “Give Sales a read-only stock screen”, with 1 history entry',
    ]);
  });

  test.each([
    ['audits', 2],
    ['conversations', 32],
    ['problems', 14],
    ['duplicatePairs', 2],
    ['improvements', 6],
    ['improvementEntries', 19],
  ])('leaves %s with %i rows', async (table, expectedRowCount) => {
    await deleteAudit(services, 'a03');
    expect(await services.database.listRows(table)).toHaveLength(expectedRowCount);
  });
});
