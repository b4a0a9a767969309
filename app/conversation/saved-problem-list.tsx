import type { ReactElement } from 'react';

import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { EditableRow } from '../../src/components/EditableRow';
import { Column } from '../../src/components/Layout';
import { PagedItems } from '../../src/components/PagedItems';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useProblemActions } from '../../src/hooks/useProblemActions';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { getFigures } from '../../src/lib/figures';
import type { Problem } from '../../src/lib/model';
import { describeAnnualHours } from '../../src/lib/problem-summaries';
import { getCompany } from '../../src/lib/snapshot';
import { colors } from '../../src/theme';
import { useAppNavigation } from '../routes';

export function SavedProblemList({ problems }: { problems: readonly Problem[] }): ReactElement {
  const navigation = useAppNavigation();
  const company = getCompany(useSnapshot());
  const formatter = useFormatter();
  const { requestDeletion } = useProblemActions();

  return (
    <Column gap="sm">
      <AppText variant="detailStrong" color={colors.violetLight}>
        Saved so far
      </AppText>
      <PagedItems
        items={problems}
        renderItem={(problem) => (
          <Card key={problem.id}>
            <EditableRow
              editLabel={`Edit ${problem.title}`}
              deleteLabel={`Delete ${problem.title}`}
              onEdit={() => navigation.navigate('ProblemEdit', { problemId: problem.id })}
              onDelete={() => requestDeletion(problem)}
            >
              <AppText variant="strong">{problem.title}</AppText>
              <AppText variant="detail">
                {describeAnnualHours(getFigures(problem, company), formatter)}
              </AppText>
            </EditableRow>
          </Card>
        )}
      />
    </Column>
  );
}
