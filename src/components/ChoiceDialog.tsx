import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { normalizeText } from '../utils/text';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Input } from './Input';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoiceDialogProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  isSearchable?: boolean;
  onSelect: (value: Value) => void;
  /** Called after a selection, and on cancellation. */
  onClose: () => void;
}

function filterChoices<Value>(
  choices: readonly Choice<Value>[],
  query: string,
): readonly Choice<Value>[] {
  if (query === '') return choices;
  const queryWords = normalizeText(query).split(' ');
  return choices.filter(({ label, detail = '' }) => {
    const text = normalizeText(`${label} ${detail}`);
    return queryWords.every((word) => text.includes(word));
  });
}

export function ChoiceDialog<Value extends string | null>({
  title,
  choices,
  selectedValue,
  isSearchable,
  onSelect,
  onClose,
}: ChoiceDialogProps<Value>): ReactElement {
  const [query, setQuery] = useState('');

  function handleSelect(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={<Button label="Cancel" variant="outlined" onPress={onClose} />}
    >
      {isSearchable && (
        <Input
          label="Search"
          placeholder="Search"
          returnKeyType="search"
          autoCorrect={false}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={filterChoices(choices, query)}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<AppText isCentered>Nothing matches. Try another word.</AppText>}
        renderItem={({ item: { value, label, detail } }) => (
          <Touchable
            role="radio"
            aria-checked={value === selectedValue}
            isDoubleTapBlocked
            onPress={() => handleSelect(value)}
            style={[styles.choice, value === selectedValue && styles.selected]}
          >
            <Column isFlexible>
              <AppText>{label}</AppText>
              {detail !== undefined && (
                <AppText variant="label" numberOfLines={2}>
                  {detail}
                </AppText>
              )}
            </Column>
            {value === selectedValue && <Icon name="checkmark-circle" color={colors.violetLight} />}
          </Touchable>
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.xl },
  list: { gap: spacing.xs, paddingHorizontal: spacing.xl },
  choice: {
    minHeight: MIN_TOUCH_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.tint },
});
