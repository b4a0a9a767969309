import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: 'accent' | 'warning';
  icon?: IconName;
  onPress?: () => void;
}

const DEFAULT_ICONS = { accent: 'information-circle-outline', warning: 'warning-outline' } as const;

export function Notice({
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  onPress,
}: NoticeProps): ReactElement {
  const { text, fill } = toneColors[tone];
  const notice = (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={18} color={text} />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{notice}</Touchable> : notice;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.small,
  },
  message: { flex: 1 },
});
