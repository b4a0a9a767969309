import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          style={[styles.segment, option.value === selectedValue && styles.selected]}
        >
          <AppText variant="detailStrong">{option.label}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.input,
  },
  selected: { backgroundColor: colors.violetDeep },
});
