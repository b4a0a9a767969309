import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface LinkRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  onPress: () => void;
}

export function LinkRow({ icon, title, detail, tone, onPress }: LinkRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <Column isFlexible>
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {detail !== undefined && <AppText variant="detail">{detail}</AppText>}
      </Column>
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
