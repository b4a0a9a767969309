import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Formatter } from '../lib/formatter';
import { summarizeCost } from '../lib/problem-summaries';
import { listTotalsNotes, type Totals } from '../lib/totals';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ValueRow } from './ValueRow';

interface TotalsCardProps {
  title: string;
  totals: Totals;
  formatter: Formatter;
}

export function TotalsCard({ title, totals, formatter }: TotalsCardProps): ReactElement {
  const notes = listTotalsNotes(totals, formatter);
  const isAllHeldBack = totals.heldBackCount > 0 && totals.countedProblemCount === 0;
  return (
    <View role="region" aria-label="Totals">
      <Card>
        <AppText variant="detailStrong" color={colors.violetLight}>
          {title}
        </AppText>
        {!isAllHeldBack && <ValueRow values={summarizeCost(totals, formatter)} variant="figure" />}
        {notes.length > 0 && (
          <View>
            {notes.map((note) => (
              <AppText key={note} variant="detail">
                {note}
              </AppText>
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}
