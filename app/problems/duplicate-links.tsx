import type { ReactElement } from 'react';

import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { LinkRow } from '../../src/components/LinkRow';
import { PagedItems } from '../../src/components/PagedItems';
import { Section } from '../../src/components/Section';
import { getOtherProblemId, listPairsOfProblems } from '../../src/lib/duplicates/detection';
import { getPairSide, PAIR_STATE_LABELS } from '../../src/lib/duplicates/review';
import type { DuplicatePair, Snapshot } from '../../src/lib/model';
import { joinWithDot } from '../../src/utils/text';
import { useAppNavigation } from '../routes';

interface DuplicateLinksProps {
  snapshot: Snapshot;
  problemId: string;
}

export function DuplicateLinks({ snapshot, problemId }: DuplicateLinksProps): ReactElement | null {
  const navigation = useAppNavigation();
  const pairs = listPairsOfProblems(snapshot.duplicatePairs, new Set([problemId]));
  if (pairs.length === 0) return null;

  function renderLink(pair: DuplicatePair): ReactElement {
    const { problem, audit } = getPairSide(snapshot, getOtherProblemId(pair, problemId));
    return (
      <LinkRow
        key={pair.id}
        icon="copy-outline"
        tone={pair.state === 'open' ? 'warning' : 'neutral'}
        title={problem.title}
        detail={joinWithDot([audit.title, PAIR_STATE_LABELS[pair.state]])}
        onPress={() => navigation.push('ProblemDetail', { problemId: problem.id })}
      />
    );
  }

  return (
    <Section title="Possible duplicates">
      <Card isDense>
        <PagedItems items={pairs} renderItem={renderLink} />
        <Button
          label="Review side by side"
          variant="text"
          onPress={() => navigation.navigate('DuplicateReview', { problemId })}
        />
      </Card>
    </Section>
  );
}
