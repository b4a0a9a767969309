import type { Day, Instant } from '../utils/dates';

/** A non-negative decimal in plain notation with a "." separator, such as "18.75". */
export type DecimalString = string;

/** The raw text of a number field. `null` means "I don't know" and "" means unanswered. */
export type NumberInput = string | null;

export const KIND_CODES = [
  'duplicated_work',
  'manual_transfer',
  'waiting',
  'reporting_overhead',
  'key_person',
  'avoided_work',
  'rework',
  'handoffs',
  'searching',
  'approvals_chain',
  'meetings',
  'interruptions',
  'workarounds',
  'unclear_ownership',
  'over_processing',
  'tool_gaps',
] as const;
export const AUDIT_STATUSES = ['draft', 'complete'] as const;
export const CONVERSATION_STATUSES = ['not_started', 'in_progress', 'done', 'skipped'] as const;
export const FREQUENCY_UNITS = ['day', 'week', 'month', 'year'] as const;
export const SCORE_NAMES = ['effort', 'risk', 'disruption'] as const;
export const PAIR_STATES = ['open', 'same', 'different'] as const;
export const FIGURE_NAMES = ['estimated', 'confirmed', 'current'] as const;

export type KindCode = (typeof KIND_CODES)[number];
export type AuditStatus = (typeof AUDIT_STATUSES)[number];
export type ConversationStatus = (typeof CONVERSATION_STATUSES)[number];
export type FrequencyUnit = (typeof FREQUENCY_UNITS)[number];
export type ScoreName = (typeof SCORE_NAMES)[number];
export type PairState = (typeof PAIR_STATES)[number];
export type FigureName = (typeof FIGURE_NAMES)[number];

export interface Company {
  id: string;
  name: string;
  currency: string;
  defaultHourlyCost: DecimalString | null;
  weeksPerYear: number;
  lastBackupAt: Instant | null;
  createdAt: Instant;
}

export interface Audit {
  id: string;
  title: string;
  respondentRole: string | null;
  date: Day;
  status: AuditStatus;
  createdAt: Instant;
  updatedAt: Instant;
}

/** What a question captures. The answer to a "challenge" is stored in `Problem.answers`. */
export type QuestionType =
  'title' | 'why' | 'challenge' | 'frequency' | 'minutes' | 'people' | 'scores';

export interface Question {
  type: QuestionType;
  prompt: string;
  hint: string;
}

export interface FrictionKind {
  code: KindCode;
  name: string;
  order: number;
  questions: Question[];
}

export interface Answer {
  /** The wording as asked. It is kept if the problem's kind or the script changes. */
  question: string;
  answer: string;
}

/** The unvalidated values of the problem form. */
export interface ProblemDraft {
  title: string;
  why: string;
  answers: Answer[];
  freqCount: NumberInput;
  freqUnit: FrequencyUnit | null;
  minutesEach: NumberInput;
  people: NumberInput;
  hourlyCost: NumberInput;
  effort: NumberInput;
  risk: NumberInput;
  disruption: NumberInput;
}

export interface Conversation {
  auditId: string;
  kindCode: KindCode;
  status: ConversationStatus;
  stepIndex: number;
  draft: ProblemDraft | null;
}

/** A `null` number means "I don't know". */
export interface Problem {
  id: string;
  auditId: string;
  kindCode: KindCode;
  title: string;
  why: string;
  answers: Answer[];
  freqCount: DecimalString | null;
  freqUnit: FrequencyUnit | null;
  minutesEach: DecimalString | null;
  people: number | null;
  hourlyCost: DecimalString | null;
  effort: number | null;
  risk: number | null;
  disruption: number | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface DuplicatePair {
  id: string;
  problemAId: string;
  problemBId: string;
  reasons: string[];
  state: PairState;
  heldBackProblemId: string;
  decidedAt: Instant | null;
}

/** The three figures are hours saved a year. Each equals its effective history entry. */
export interface Improvement {
  id: string;
  problemId: string;
  description: string;
  estimatedHours: DecimalString | null;
  confirmedHours: DecimalString | null;
  confirmedAt: Day | null;
  currentHours: DecimalString | null;
  currentAt: Day | null;
  notes: string | null;
  nextCheckAt: Day | null;
  createdAt: Instant;
}

export interface ImprovementEntry {
  id: string;
  improvementId: string;
  figure: FigureName;
  /** `null` means "I don't know". */
  hours: DecimalString | null;
  date: Day;
  note: string | null;
  recordedAt: Instant;
}

/** The row type of each table. */
export interface TableRows {
  frictionKinds: FrictionKind;
  companies: Company;
  audits: Audit;
  conversations: Conversation;
  problems: Problem;
  duplicatePairs: DuplicatePair;
  improvements: Improvement;
  improvementEntries: ImprovementEntry;
}

/** The rows of every table at one commit. */
export type Snapshot = { readonly [Table in keyof TableRows]: readonly TableRows[Table][] };

// The validated output of each form.

export type CompanyInput = Pick<
  Company,
  'name' | 'currency' | 'defaultHourlyCost' | 'weeksPerYear'
>;
export type AuditInput = Pick<Audit, 'title' | 'respondentRole' | 'date'>;
export type ProblemInput = Pick<Problem, keyof ProblemDraft>;
export type EntryInput = Pick<ImprovementEntry, 'hours' | 'date' | 'note'>;

/** A figure that was left blank has no `hours`. */
export interface FigureInput {
  hours?: DecimalString | null;
  date: Day;
}

export type ImprovementInput = Pick<Improvement, 'problemId' | 'description' | 'notes'> &
  Record<FigureName, FigureInput>;

export type ConversationId = Pick<Conversation, 'auditId' | 'kindCode'>;

export interface DraftState {
  draft: ProblemDraft;
  stepIndex: number;
}
