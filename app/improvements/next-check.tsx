import type { ReactElement } from 'react';

import { Card } from '../../src/components/Card';
import { LinkRow } from '../../src/components/LinkRow';
import { NextCheckDialog } from '../../src/components/NextCheckDialog';
import { useAction } from '../../src/hooks/useAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import type { TrackedImprovement } from '../../src/lib/improvements/analysis';
import { describeNextCheck } from '../../src/lib/improvements/summaries';
import { scheduleNextCheck } from '../../src/services/improvements';
import type { Day } from '../../src/utils/dates';
import { useAppNavigation, useRouteParams } from '../routes';

interface NextCheckProps {
  tracked: TrackedImprovement;
  today: Day;
}

/** The dialog's visibility is a route parameter, so that the entry form can open it on return. */
export function NextCheck({
  tracked: { improvement, isDue },
  today,
}: NextCheckProps): ReactElement {
  const navigation = useAppNavigation();
  const { isNextCheckOpen } = useRouteParams<'ImprovementDetail'>();
  const formatter = useFormatter();
  const runAction = useAction();

  function handleClose(): void {
    navigation.setParams({ isNextCheckOpen: false });
  }

  function handleSelect(nextCheckAt: Day | null): Promise<void> {
    return runAction(async (services) => {
      await scheduleNextCheck(services, improvement.id, nextCheckAt);
      handleClose();
    });
  }

  return (
    <Card isDense>
      <LinkRow
        icon="time-outline"
        tone={isDue ? 'warning' : 'accent'}
        title="Next check"
        detail={describeNextCheck(improvement.nextCheckAt, today, formatter)}
        onPress={() => navigation.setParams({ isNextCheckOpen: true })}
      />
      {isNextCheckOpen && (
        <NextCheckDialog
          nextCheckAt={improvement.nextCheckAt}
          today={today}
          formatter={formatter}
          onSelect={handleSelect}
          onDismiss={handleClose}
        />
      )}
    </Card>
  );
}
