import { type ReactElement, useState } from 'react';

import type { NumberInput } from '../lib/model';
import { DONT_KNOW } from '../lib/script';
import { Chip } from './Chip';

interface DontKnowChipProps {
  fieldLabel: string;
  value: NumberInput;
  onChange: (value: NumberInput) => void;
}

/** Toggles `value` between `null` and the text that it had before. */
export function DontKnowChip({ fieldLabel, value, onChange }: DontKnowChipProps): ReactElement {
  const [previousText, setPreviousText] = useState('');

  function handlePress(): void {
    setPreviousText(value ?? '');
    onChange(value === null ? previousText : null);
  }

  return (
    <Chip
      role="checkbox"
      label={DONT_KNOW}
      accessibleName={`${DONT_KNOW}: ${fieldLabel}`}
      isActive={value === null}
      onPress={handlePress}
    />
  );
}
