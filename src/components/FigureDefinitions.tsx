import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FIGURE_LABELS } from '../lib/improvements/status';
import { FIGURE_DEFINITIONS } from '../lib/improvements/summaries';
import { FIGURE_NAMES } from '../lib/model';
import { figureColors } from '../theme';
import { AppText } from './AppText';
import { Column } from './Layout';

export function FigureDefinitions(): ReactElement {
  return (
    <Column gap="md">
      {FIGURE_NAMES.map((figure) => (
        <View key={figure}>
          <AppText variant="strong" color={figureColors[figure].onPage} isCentered>
            {FIGURE_LABELS[figure]}
          </AppText>
          <AppText variant="detail" isCentered>
            {FIGURE_DEFINITIONS[figure]}
          </AppText>
        </View>
      ))}
    </Column>
  );
}
