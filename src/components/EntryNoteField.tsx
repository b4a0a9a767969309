import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Formatter } from '../lib/formatter';
import { isBelowConfirmed } from '../lib/improvements/status';
import type { DecimalString, NumberInput } from '../lib/model';
import { tryParseDecimalInput } from '../lib/number-input';
import { colors } from '../theme';
import type { Day } from '../utils/dates';
import { TextField } from './TextField';

export interface EntryFormValues {
  hours: NumberInput;
  date: Day;
  note: string;
}

interface EntryNoteFieldProps {
  /** The figure that a check is compared with. `null` if the entry is not a check. */
  confirmedHours: DecimalString | null;
  formatter: Formatter;
}

/** Asks what changed when the typed hours are below confirmed, and otherwise how they were measured. */
export function EntryNoteField({ confirmedHours, formatter }: EntryNoteFieldProps): ReactElement {
  const hoursInput = useWatch<EntryFormValues, 'hours'>({ name: 'hours' });
  const hours = tryParseDecimalInput(hoursInput, formatter.decimalSeparator);
  const wording = isBelowConfirmed(hours, confirmedHours)
    ? {
        label: 'What changed?',
        labelColor: colors.warning,
        help: `This is below the confirmed ${formatter.formatExactHours(confirmedHours)}.`,
      }
    : { label: hoursInput === null ? 'Note' : 'How did you get this figure?' };
  return (
    <TextField name="note" inputProps={{ multiline: true, placeholder: 'Optional' }} {...wording} />
  );
}
