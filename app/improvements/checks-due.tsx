import { type ReactElement, useState } from 'react';

import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { Page } from '../../src/components/Page';
import { ScrollBody } from '../../src/components/ScrollBody';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useToday } from '../../src/hooks/useToday';
import { analyzeImprovements, filterImprovements } from '../../src/lib/improvements/analysis';
import { getRequiredValue } from '../../src/utils/collections';
import { useAppNavigation } from '../routes';
import { DueCheckForm } from './due-check-form';

export default function ChecksDueScreen(): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { ordered, byId } = analyzeImprovements(useSnapshot(), today);
  // The queue is fixed on mount, because saving a check removes it from the due list.
  const [queuedIds] = useState(() =>
    filterImprovements(ordered, 'due').map(({ improvement }) => improvement.id),
  );
  const [queueIndex, setQueueIndex] = useState(0);
  const queue = queuedIds.map((id) => getRequiredValue(byId, id));
  const tracked = queue[queueIndex];

  if (tracked) {
    return (
      <DueCheckForm
        key={tracked.improvement.id}
        tracked={tracked}
        progressLabel={`${queueIndex + 1} of ${queue.length}`}
        today={today}
        onNext={() => setQueueIndex(queueIndex + 1)}
      />
    );
  }

  const skippedCount = filterImprovements(queue, 'due').length;
  const savedSentence = `${formatter.formatCount(queue.length - skippedCount, 'check')} saved.`;
  return (
    <Page
      header={{ title: 'Checks due', onBack: navigation.goBack }}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <ScrollBody>
        {skippedCount === 0 ? (
          <EmptyState icon="checkmark-done-outline" title="All caught up" message={savedSentence} />
        ) : (
          <EmptyState
            icon="time-outline"
            title="That was the last one"
            message={`${savedSentence} ${skippedCount} skipped and still due.`}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
