import type { ReactElement } from 'react';

import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { HistoryRow } from '../../src/components/HistoryRow';
import { PagedItems } from '../../src/components/PagedItems';
import { Section } from '../../src/components/Section';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useImprovementActions } from '../../src/hooks/useImprovementActions';
import type { TrackedImprovement } from '../../src/lib/improvements/analysis';
import { listHistoryItems } from '../../src/lib/improvements/summaries';
import type { ImprovementEntry } from '../../src/lib/model';
import { useAppNavigation } from '../routes';

export function ImprovementHistory({ tracked }: { tracked: TrackedImprovement }): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { requestEntryDeletion } = useImprovementActions();

  function handleCorrect({ id, improvementId, figure }: ImprovementEntry): void {
    navigation.navigate('EntryForm', { improvementId, figure, entryId: id });
  }

  return (
    <Section title="History">
      <Card>
        {tracked.entries.length === 0 && (
          <AppText variant="detail">
            Every figure that you enter is kept here, with its date.
          </AppText>
        )}
        <PagedItems
          items={listHistoryItems(tracked)}
          renderItem={(item) => (
            <HistoryRow
              key={item.entry.id}
              item={item}
              formatter={formatter}
              onCorrect={() => handleCorrect(item.entry)}
              onDelete={() => requestEntryDeletion(tracked, item.entry)}
            />
          )}
        />
      </Card>
    </Section>
  );
}
