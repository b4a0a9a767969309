import { type ReactElement, useMemo } from 'react';

import { Chip } from '../../src/components/Chip';
import { FilterChip } from '../../src/components/FilterChip';
import { Row } from '../../src/components/Layout';
import { useFormatter } from '../../src/hooks/useFormatter';
import { describeRoleAndDate, listAuditsNewestFirst } from '../../src/lib/audits';
import type { Snapshot } from '../../src/lib/model';
import type { ProblemFilter } from '../../src/lib/problem-filter';
import { listKindsInOrder } from '../../src/lib/snapshot';
import { updateProblemFilter } from '../../src/store/filters';

interface ProblemFiltersProps {
  snapshot: Snapshot;
  filter: ProblemFilter;
}

export function ProblemFilters({ snapshot, filter }: ProblemFiltersProps): ReactElement {
  const formatter = useFormatter();
  const auditChoices = useMemo(
    () =>
      listAuditsNewestFirst(snapshot).map((audit) => ({
        value: audit.id,
        label: audit.title,
        detail: describeRoleAndDate(audit, formatter),
      })),
    [snapshot, formatter],
  );

  return (
    <Row isWrapping>
      <FilterChip
        label="Kind"
        clearLabel="All kinds"
        choices={listKindsInOrder(snapshot).map(({ code, name }) => ({ value: code, label: name }))}
        selectedValue={filter.kindCode}
        onSelect={(kindCode) => updateProblemFilter({ kindCode })}
      />
      <FilterChip
        label="Audit"
        clearLabel="All audits"
        choices={auditChoices}
        selectedValue={filter.auditId}
        onSelect={(auditId) => updateProblemFilter({ auditId })}
      />
      <Chip
        role="checkbox"
        label="Held back"
        isActive={filter.isHeldBackOnly}
        onPress={() => updateProblemFilter({ isHeldBackOnly: !filter.isHeldBackOnly })}
      />
    </Row>
  );
}
