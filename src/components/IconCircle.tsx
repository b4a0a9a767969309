import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, toneColors } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ icon, size = 40, tone = 'accent' }: IconCircleProps): ReactElement {
  const { text, fill } = toneColors[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
