import type { KindCode } from '../lib/model';
import type { IconName } from './Icon';

export const KIND_PRESENTATION: Record<KindCode, { icon: IconName; description: string }> = {
  duplicated_work: { icon: 'copy-outline', description: 'The same job done twice' },
  manual_transfer: { icon: 'swap-horizontal-outline', description: 'Retyping between screens' },
  waiting: { icon: 'hourglass-outline', description: 'Held up by something else' },
  reporting_overhead: { icon: 'bar-chart-outline', description: 'Reports that few people use' },
  key_person: { icon: 'key-outline', description: 'Only one person can do it' },
  avoided_work: { icon: 'eye-off-outline', description: 'Jobs that get put off' },
  rework: { icon: 'refresh-outline', description: 'Putting mistakes right' },
  handoffs: { icon: 'git-compare-outline', description: 'Lost in passing it on' },
  searching: { icon: 'search-outline', description: 'Hunting for things or facts' },
  approvals_chain: { icon: 'checkmark-done-outline', description: 'Too many sign-offs' },
  meetings: { icon: 'people-outline', description: 'More talk than decisions' },
  interruptions: { icon: 'notifications-outline', description: 'Pulled off the job in hand' },
  workarounds: { icon: 'git-branch-outline', description: 'Unofficial ways to get by' },
  unclear_ownership: { icon: 'help-circle-outline', description: "Nobody's sure whose job it is" },
  over_processing: { icon: 'layers-outline', description: 'More than the job needs' },
  tool_gaps: { icon: 'construct-outline', description: 'The right tool is missing' },
};
