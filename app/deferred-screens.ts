// Import this module only through use-deferred-screens, so that it stays out of start-up.

// These are in the launch bundle. Evaluating them here keeps that work out of their first tap.
import './navigator';
import './problems/problem-list';

export { default as AuditForm } from './audits/audit-form';
export { default as AuditList } from './audits/audit-list';
export { default as ConversationList } from './audits/conversation-list';
export { default as Conversation } from './conversation/conversation';
export { default as DuplicateReview } from './duplicates/duplicate-review';
export { default as ChecksDue } from './improvements/checks-due';
export { default as EntryForm } from './improvements/entry-form';
export { default as ImprovementDetail } from './improvements/improvement-detail';
export { default as ImprovementForm } from './improvements/improvement-form';
export { default as ImprovementList } from './improvements/improvement-list';
export { default as ProblemDetail } from './problems/problem-detail';
export { default as ProblemEdit } from './problems/problem-edit';
export { default as ReportsBackup } from './reports/reports-backup';
export { default as EraseData } from './settings/erase-data';
export { default as Settings } from './settings/settings';
