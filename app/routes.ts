import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { ConversationId, FigureName } from '../src/lib/model';
import type { ProblemNumberField } from '../src/lib/workings';

export type RouteParams = {
  Home: undefined;
  AuditList: undefined;
  AuditForm: { auditId?: string };
  ConversationList: { auditId: string };
  Conversation: ConversationId;
  ProblemList: undefined;
  ProblemDetail: { problemId: string };
  ProblemEdit: { problemId: string; focusedField?: ProblemNumberField };
  DuplicateReview: { problemId?: string };
  ImprovementList: undefined;
  ImprovementDetail: { improvementId: string; isNextCheckOpen?: boolean };
  ImprovementForm: { improvementId?: string; problemId?: string };
  /** With `entryId`, the form corrects that entry instead of adding one. */
  EntryForm: { improvementId: string; figure: FigureName; entryId?: string };
  ChecksDue: undefined;
  ReportsBackup: undefined;
  Settings: undefined;
  EraseData: undefined;
};

export type RouteName = keyof RouteParams;

/** The routes whose screens load after the first paint. */
export const DEFERRED_ROUTE_NAMES = [
  'AuditList',
  'AuditForm',
  'ConversationList',
  'Conversation',
  'ProblemDetail',
  'ProblemEdit',
  'DuplicateReview',
  'ImprovementList',
  'ImprovementDetail',
  'ImprovementForm',
  'EntryForm',
  'ChecksDue',
  'ReportsBackup',
  'Settings',
  'EraseData',
] as const satisfies readonly RouteName[];

export type DeferredRouteName = (typeof DEFERRED_ROUTE_NAMES)[number];

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}

export function useRouteParams<Name extends RouteName>(): RouteParams[Name] {
  return useRoute<RouteProp<RouteParams, Name>>().params as RouteParams[Name];
}
