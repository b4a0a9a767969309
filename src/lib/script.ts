import { capitalizeText } from '../utils/text';
import type { Formatter } from './formatter';
import {
  type Answer,
  type FrictionKind,
  type ProblemDraft,
  type ProblemInput,
  type Question,
  SCORE_NAMES,
} from './model';
import { addMissingAnswers } from './problem-draft';

export interface ScriptStep extends Question {
  /** For a "challenge" step, the index of its entry in `answers`. */
  answerIndex?: number;
}

type DraftFieldPath = keyof ProblemDraft | `answers.${number}.answer`;

export const DONT_KNOW = "I don't know";
export const NOT_ANSWERED = 'Not answered';

/**
 * Returns the questions of `kind`, with one "challenge" step for each entry of `answers` after the
 * "why" step. An answer given under another kind or an earlier script therefore keeps its own step.
 */
export function buildScriptSteps(kind: FrictionKind, answers: readonly Answer[]): ScriptStep[] {
  const challengeSteps = answers.map(({ question }, answerIndex): ScriptStep => {
    const hint = kind.questions.find(({ prompt }) => prompt === question)?.hint ?? '';
    return { type: 'challenge', prompt: question, hint, answerIndex };
  });
  return kind.questions
    .filter(({ type }) => type !== 'challenge')
    .flatMap((question) => (question.type === 'why' ? [question, ...challengeSteps] : [question]));
}

export function isFreeTextStep({ type }: ScriptStep): boolean {
  return type === 'title' || type === 'why' || type === 'challenge';
}

/** Returns the paths of the form fields that `step` displays and validates. */
export function listStepFields({ type, answerIndex = 0 }: ScriptStep): DraftFieldPath[] {
  switch (type) {
    case 'title':
    case 'why':
      return [type];
    case 'challenge':
      return [`answers.${answerIndex}.answer`];
    case 'frequency':
      return ['freqCount', 'freqUnit'];
    case 'minutes':
      return ['minutesEach'];
    case 'people':
      return ['people', 'hourlyCost'];
    case 'scores':
      return [...SCORE_NAMES];
  }
}

function describeQuantity(
  value: string | number | null,
  singular: string,
  plural: string,
  formatter: Formatter,
): string {
  if (value === null) return DONT_KNOW;
  return `${formatter.formatExact(value)} ${String(value) === '1' ? singular : plural}`;
}

/** Never includes the company's rate, because the respondent can see the screen. */
export function describeAnswer(
  step: Question,
  problem: ProblemInput,
  formatter: Formatter,
): string {
  switch (step.type) {
    case 'title':
      return problem.title;
    case 'why':
      return problem.why || NOT_ANSWERED;
    case 'challenge': {
      const answers = problem.answers.filter(({ question }) => question === step.prompt);
      return answers.map(({ answer }) => answer).join('\n') || NOT_ANSWERED;
    }
    case 'frequency':
      if (problem.freqCount === null || problem.freqUnit === null) return DONT_KNOW;
      if (problem.freqCount === '1') return `Once a ${problem.freqUnit}`;
      return `${formatter.formatExact(problem.freqCount)} times a ${problem.freqUnit}`;
    case 'minutes':
      return describeQuantity(problem.minutesEach, 'minute', 'minutes', formatter);
    case 'people': {
      const people = describeQuantity(problem.people, 'person', 'people', formatter);
      if (problem.hourlyCost === null) return people;
      return `${people}\nOwn rate: ${formatter.formatRate(problem.hourlyCost)}`;
    }
    case 'scores':
      return SCORE_NAMES.map(
        (name) => `${capitalizeText(name)}: ${problem[name] ?? DONT_KNOW}`,
      ).join('\n');
  }
}

/** Returns every question of a saved problem with its answer. */
export function listAnswers(
  problem: ProblemInput,
  kind: FrictionKind,
  formatter: Formatter,
): Answer[] {
  return buildScriptSteps(kind, addMissingAnswers(problem.answers, kind)).map((step) => ({
    question: step.prompt,
    answer: describeAnswer(step, problem, formatter),
  }));
}
