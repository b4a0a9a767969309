import { getRequiredValue, isNotNull } from '../../utils/collections';
import type { Day } from '../../utils/dates';
import { joinWithDot, quoteText } from '../../utils/text';
import { describeRoleAndDate } from '../audits';
import { isIncomplete } from '../figures';
import type { Formatter } from '../formatter';
import { analyzeImprovements, type TrackedImprovement } from '../improvements/analysis';
import { listCaveats, listComparisons, listProblemWarnings } from '../improvements/comparisons';
import { FIGURE_LABELS, STATUS_LABELS } from '../improvements/status';
import {
  describeEntry,
  describeLikeForLike,
  type FigureSummary,
  listHistoryItems,
  summarizeFigures,
  summarizeTotals,
} from '../improvements/summaries';
import type { Snapshot } from '../model';
import { analyzeProblems } from '../problem-analysis';
import { summarizeCost } from '../problem-summaries';
import type { RankedProblem } from '../ranking';
import { NOT_ANSWERED } from '../script';
import { getAudit, getCompany, getKind } from '../snapshot';
import { listTotalsNotes } from '../totals';
import { buildWorkings } from '../workings';
import type { Report, ReportBlock, ReportFact, ReportFigure, ReportSection } from './document';

interface ReportContext {
  snapshot: Snapshot;
  today: Day;
  formatter: Formatter;
}

function buildTotalsSection({ snapshot, formatter }: ReportContext): ReportSection {
  const { weeksPerYear, defaultHourlyCost } = getCompany(snapshot);
  const { totals } = analyzeProblems(snapshot);
  const problemCount = formatter.formatCount(snapshot.problems.length, 'problem');
  const auditCount = formatter.formatCount(snapshot.audits.length, 'audit');
  const rate = defaultHourlyCost === null ? 'not set' : formatter.formatRate(defaultHourlyCost);
  return {
    title: 'Totals',
    introduction: `${problemCount} from ${auditCount}. Only known figures are added. A likely duplicate is held back, so that it is not counted twice.`,
    blocks: [
      {
        figures: summarizeCost(totals, formatter),
        notes: listTotalsNotes(totals, formatter),
        facts: [
          { label: 'Working weeks', text: `${weeksPerYear} a year, of five days each` },
          { label: 'Hourly cost', text: rate },
        ],
      },
    ],
  };
}

function buildProblemBlock(
  { problem, figures, rank, isHeldBack }: RankedProblem,
  { snapshot, formatter }: ReportContext,
): ReportBlock {
  const audit = getAudit(snapshot, problem.auditId);
  const kind = getKind(snapshot, problem.kindCode);
  const workings = Object.values(buildWorkings(problem, getCompany(snapshot), formatter));
  const badges = [isHeldBack ? 'Held back' : null, isIncomplete(figures) ? 'Incomplete' : null];
  return {
    heading: {
      rank: rank === null ? null : formatter.formatExact(rank),
      title: problem.title,
      subtitle: joinWithDot([kind.name, audit.title, describeRoleAndDate(audit, formatter)]),
      badges: badges.filter(isNotNull),
    },
    figures: [],
    notes: [],
    facts: [
      { label: 'Why', text: problem.why || NOT_ANSWERED },
      ...workings.map(({ label, equation, explanation }) => ({
        label,
        text: equation,
        note: explanation,
        isEquation: true,
      })),
    ],
  };
}

function buildProblemsSection(context: ReportContext): ReportSection {
  const { ranked } = analyzeProblems(context.snapshot);
  return {
    title: 'Problems, in order of priority',
    introduction:
      ranked.length === 0
        ? 'No problems recorded.'
        : 'Priority is annual hours divided by the effort, risk and disruption of the fix, each scored 1 to 5.',
    blocks: ranked.map((item) => buildProblemBlock(item, context)),
  };
}

function toReportFigure({ figure, value, caption }: FigureSummary): ReportFigure {
  return { label: FIGURE_LABELS[figure], value, caption, figure };
}

function listImprovementFacts(tracked: TrackedImprovement, formatter: Formatter): ReportFact[] {
  const { notes, nextCheckAt } = tracked.improvement;
  const facts: ReportFact[] = [];
  if (notes !== null) facts.push({ label: 'Notes', text: notes });
  if (nextCheckAt !== null) {
    facts.push({ label: 'Next check', text: formatter.formatDay(nextCheckAt) });
  }
  for (const { entry } of listHistoryItems(tracked)) {
    const label = formatter.formatDay(entry.date);
    facts.push({ label, text: describeEntry(entry, formatter), note: entry.note });
  }
  return facts;
}

function buildImprovementBlock(
  tracked: TrackedImprovement,
  { snapshot, today, formatter }: ReportContext,
): ReportBlock {
  const { improvement, status } = tracked;
  const ranked = getRequiredValue(analyzeProblems(snapshot).byId, improvement.problemId);
  return {
    heading: {
      rank: null,
      title: improvement.description,
      subtitle: `For the problem ${quoteText(ranked.problem.title)}`,
      badges: [STATUS_LABELS[status]],
    },
    figures: summarizeFigures(tracked, formatter).map(toReportFigure),
    notes: [
      ...listComparisons(improvement, formatter),
      ...listCaveats(tracked, formatter),
      ...listProblemWarnings(ranked, analyzeImprovements(snapshot, today), formatter),
    ],
    facts: listImprovementFacts(tracked, formatter),
  };
}

function buildImprovementsSection(context: ReportContext): ReportSection {
  const title = 'Improvements';
  const analysis = analyzeImprovements(context.snapshot, context.today);
  if (analysis.ordered.length === 0) {
    return { title, introduction: 'No improvements recorded.', blocks: [] };
  }
  const totalsBlock: ReportBlock = {
    figures: summarizeTotals(analysis, context.formatter).map(toReportFigure),
    notes: [describeLikeForLike(analysis, context.formatter)],
    facts: [],
  };
  return {
    title,
    introduction:
      'Each figure is hours saved a year. The three are never added together, and savings are not taken off the problem totals.',
    blocks: [totalsBlock, ...analysis.ordered.map((item) => buildImprovementBlock(item, context))],
  };
}

export function buildReport(snapshot: Snapshot, today: Day, formatter: Formatter): Report {
  const context = { snapshot, today, formatter };
  return {
    title: getCompany(snapshot).name,
    subtitle: joinWithDot(['Hourmend friction report', formatter.formatDay(today)]),
    sections: [
      buildTotalsSection(context),
      buildProblemsSection(context),
      buildImprovementsSection(context),
    ],
  };
}
