import { type ReactElement, useState } from 'react';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { Column } from '../../src/components/Layout';
import { ListBody } from '../../src/components/ListBody';
import { Page } from '../../src/components/Page';
import { PairCard } from '../../src/components/PairCard';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { useToast } from '../../src/context/ToastContext';
import { useAction } from '../../src/hooks/useAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import {
  buildPairReview,
  listPairsForReview,
  PAIR_STATE_LABELS,
} from '../../src/lib/duplicates/review';
import type { PairState } from '../../src/lib/model';
import { setPairState } from '../../src/services/duplicates';
import { useAppNavigation, useRouteParams } from '../routes';

type Tab = 'open' | 'decided';

const EMPTY_STATES = {
  open: {
    icon: 'checkmark-done-outline',
    title: 'No open pairs',
    message: 'When two audits seem to describe the same problem, the pair appears here.',
  },
  decided: {
    icon: 'copy-outline',
    title: 'No decided pairs',
    message: 'Pairs that you decide are kept here, where you can reopen them.',
  },
} as const;

export default function DuplicateReviewScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { problemId } = useRouteParams<'DuplicateReview'>();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const runAction = useAction();
  const showToast = useToast();
  const { open, decided } = listPairsForReview(snapshot, problemId);
  const [tab, setTab] = useState<Tab>(open.length === 0 && decided.length > 0 ? 'decided' : 'open');
  const [postponedIds, setPostponedIds] = useState<readonly string[]>([]);
  const visiblePairs =
    tab === 'open' ? open.filter(({ id }) => !postponedIds.includes(id)) : decided;

  function handleChangeState(pairId: string, state: PairState): Promise<void> {
    return runAction(async (services) => {
      await setPairState(services, pairId, state);
      showToast(state === 'open' ? 'Decision removed' : PAIR_STATE_LABELS[state]);
    });
  }

  function handleDecideLater(pairId: string): void {
    setPostponedIds((ids) => [...ids, pairId]);
  }

  function handleOpenProblem(id: string): void {
    navigation.navigate('ProblemDetail', { problemId: id });
  }

  const emptyState =
    tab === 'open' && open.length > 0 ? (
      <EmptyState
        icon="time-outline"
        title={`${formatter.formatCount(open.length, 'pair')} left for later`}
        message="Figures stay held back until you decide."
      >
        <Button label="Show again" variant="outlined" onPress={() => setPostponedIds([])} />
      </EmptyState>
    ) : (
      <EmptyState {...EMPTY_STATES[tab]} />
    );

  return (
    <Page
      header={{
        title: 'Duplicate review',
        subtitle: problemId && 'For one problem',
        onBack: navigation.goBack,
      }}
    >
      <ListBody
        items={visiblePairs}
        getKey={({ id }) => id}
        initialRowCount={2}
        emptyState={emptyState}
        header={
          <Column gap="md">
            <SegmentedControl<Tab>
              label="Pairs"
              options={[
                { value: 'open', label: `Open (${formatter.formatExact(open.length)})` },
                { value: 'decided', label: `Decided (${formatter.formatExact(decided.length)})` },
              ]}
              selectedValue={tab}
              onSelect={setTab}
            />
            <AppText variant="detail">
              Your decision changes only what counts in the total. Nothing is merged or deleted.
            </AppText>
          </Column>
        }
        renderItem={(pair) => (
          <PairCard
            review={buildPairReview(pair, snapshot, formatter)}
            formatter={formatter}
            onOpenProblem={handleOpenProblem}
            onChangeState={handleChangeState}
            onDecideLater={handleDecideLater}
          />
        )}
      />
    </Page>
  );
}
