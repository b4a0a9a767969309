import { type ReactElement, useState } from 'react';

import { Chip } from './Chip';
import { type Choice, ChoiceDialog } from './ChoiceDialog';

interface FilterChipProps<Value> {
  label: string;
  /** The label of the choice that clears the filter. */
  clearLabel: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
}

export function FilterChip<Value extends string>({
  label,
  clearLabel,
  choices,
  selectedValue,
  onSelect,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choices.find(({ value }) => value === selectedValue)?.label;
  return (
    <>
      <Chip
        role="button"
        label={selectedLabel ?? label}
        accessibleName={`${label}: ${selectedLabel ?? clearLabel}`}
        trailingIcon="chevron-down"
        isActive={selectedValue !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog<Value | null>
          title={`Filter by ${label.toLowerCase()}`}
          choices={[{ value: null, label: clearLabel }, ...choices]}
          selectedValue={selectedValue}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
