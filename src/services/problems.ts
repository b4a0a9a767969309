import { findProblemRows } from '../lib/dependents';
import type { Answer, ConversationId, KindCode, ProblemInput } from '../lib/model';
import {
  deleteInDependencyOrder,
  getConversationKey,
  getRequiredRow,
  updateRow,
} from '../storage/storage';
import { getNextInstant } from '../utils/dates';
import { markConversationDone } from './conversations';
import { refreshDuplicatePairs } from './duplicates';
import type { Services } from './services';

export interface ProblemSaveResult {
  problemId: string;
  newPairCount: number;
}

function removeBlankAnswers(answers: readonly Answer[]): Answer[] {
  return answers.filter(({ answer }) => answer !== '');
}

/** Replaces the conversation's draft with a saved problem, and runs duplicate detection. */
export function createProblem(
  services: Services,
  conversationId: ConversationId,
  input: ProblemInput,
): Promise<ProblemSaveResult> {
  return services.storage.runTransaction(async (transaction) => {
    const problemId = services.createId();
    const existingInstants = (await transaction.listRows('problems')).map((row) => row.createdAt);
    const createdAt = getNextInstant(services.getNow(), existingInstants);
    await transaction.saveRows('problems', [
      {
        id: problemId,
        auditId: conversationId.auditId,
        kindCode: conversationId.kindCode,
        ...input,
        answers: removeBlankAnswers(input.answers),
        createdAt,
        updatedAt: createdAt,
      },
    ]);
    await markConversationDone(services, transaction, conversationId);
    const newPairCount = await refreshDuplicatePairs(services, transaction, problemId);
    return { problemId, newPairCount };
  });
}

/** Runs duplicate detection. A kind that gains the problem is marked done if it was not started. */
export function updateProblem(
  services: Services,
  problemId: string,
  input: ProblemInput & { kindCode: KindCode },
): Promise<ProblemSaveResult> {
  return services.storage.runTransaction(async (transaction) => {
    await updateRow(transaction, 'problems', problemId, {
      ...input,
      answers: removeBlankAnswers(input.answers),
      updatedAt: services.getNow().toISOString(),
    });
    const problem = await getRequiredRow(transaction, 'problems', problemId);
    const conversation = await transaction.getRow('conversations', getConversationKey(problem));
    if (conversation?.status === 'not_started')
      await markConversationDone(services, transaction, problem);
    const newPairCount = await refreshDuplicatePairs(services, transaction, problemId);
    return { problemId, newPairCount };
  });
}

export function deleteProblem(services: Services, problemId: string): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    const problem = await getRequiredRow(transaction, 'problems', problemId);
    const snapshot = await transaction.readSnapshot();
    await deleteInDependencyOrder(transaction, findProblemRows(snapshot, [problem]));
  });
}
