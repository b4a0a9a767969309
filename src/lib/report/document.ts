import type { FigureName } from '../model';

// The content of a report, independent of its output format. All strings are plain text.

export interface ReportFigure {
  label: string;
  value: string;
  caption?: string;
  /** Selects the colour of one of the three improvement figures. */
  figure?: FigureName;
}

export interface ReportFact {
  label: string;
  text: string;
  note?: string | null;
  isEquation?: boolean;
}

/** A block is never split across pages, unless it is taller than a page. */
export interface ReportBlock {
  heading?: { rank: string | null; title: string; subtitle: string; badges: string[] };
  figures: ReportFigure[];
  notes: string[];
  facts: ReportFact[];
}

export interface ReportSection {
  title: string;
  introduction: string;
  blocks: ReportBlock[];
}

export interface Report {
  title: string;
  subtitle: string;
  sections: ReportSection[];
}
