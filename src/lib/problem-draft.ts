import type { Formatter } from './formatter';
import type { Answer, FrictionKind, Problem, ProblemDraft } from './model';

const EMPTY_DRAFT: ProblemDraft = {
  title: '',
  why: '',
  answers: [],
  freqCount: '',
  freqUnit: null,
  minutesEach: '',
  people: '',
  hourlyCost: '',
  effort: '',
  risk: '',
  disruption: '',
};

/** Appends a blank answer for each challenge question of `kind` that `answers` does not have. */
export function addMissingAnswers(answers: readonly Answer[], kind: FrictionKind): Answer[] {
  const missingAnswers = kind.questions
    .filter(({ type }) => type === 'challenge')
    .filter(({ prompt }) => !answers.some(({ question }) => question === prompt))
    .map(({ prompt }) => ({ question: prompt, answer: '' }));
  return [...answers, ...missingAnswers];
}

/** Returns the initial form values for a conversation: `savedDraft` if there is one, or blanks. */
export function createInitialDraft(kind: FrictionKind, savedDraft?: ProblemDraft): ProblemDraft {
  const draft = savedDraft ?? EMPTY_DRAFT;
  return { ...draft, answers: addMissingAnswers(draft.answers, kind) };
}

export function isEmptyDraft({ answers, ...fields }: ProblemDraft): boolean {
  const fieldNames = Object.keys(fields) as (keyof typeof fields)[];
  return (
    fieldNames.every((name) => fields[name] === EMPTY_DRAFT[name]) &&
    answers.every(({ answer }) => answer === '')
  );
}

export function convertProblemToDraft(
  problem: Problem,
  kind: FrictionKind,
  { formatInput }: Formatter,
): ProblemDraft {
  return {
    title: problem.title,
    why: problem.why,
    answers: addMissingAnswers(problem.answers, kind),
    freqCount: formatInput(problem.freqCount),
    freqUnit: problem.freqUnit,
    minutesEach: formatInput(problem.minutesEach),
    people: formatInput(problem.people),
    hourlyCost: formatInput(problem.hourlyCost) ?? '',
    effort: formatInput(problem.effort),
    risk: formatInput(problem.risk),
    disruption: formatInput(problem.disruption),
  };
}
