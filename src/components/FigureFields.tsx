import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { Formatter } from '../lib/formatter';
import { hasEditableDate } from '../lib/improvements/history';
import { FIGURE_LABELS } from '../lib/improvements/status';
import { FIGURE_DEFINITIONS } from '../lib/improvements/summaries';
import type { FigureName, ImprovementEntry, NumberInput } from '../lib/model';
import { tryParseDecimalInput } from '../lib/number-input';
import { figureColors } from '../theme';
import type { Day } from '../utils/dates';
import { DateField } from './DateField';
import { Column } from './Layout';
import { NumberField } from './NumberField';

export type FigureFormValues = Record<FigureName, { hours: NumberInput; date: Day }>;

interface FigureFieldsProps {
  figure: FigureName;
  /** The entry that the fields were initialised from, if there is one. */
  effectiveEntry: ImprovementEntry | null;
  today: Day;
  formatter: Formatter;
}

const NEW_DATE_HELP = 'A new date adds an entry. To fix a wrong date, correct it in the history.';

/** The hours of one figure and, where it has one, its date. */
export function FigureFields({
  figure,
  effectiveEntry,
  today,
  formatter,
}: FigureFieldsProps): ReactElement {
  const { control, setValue } = useFormContext<FigureFormValues>();
  const [isDateChosen, setIsDateChosen] = useState(false);
  const hoursInput = useWatch({ control, name: `${figure}.hours` });
  const storedHours = effectiveEntry?.hours ?? null;
  const label = FIGURE_LABELS[figure];

  /** Unless the user has chosen a date, a new figure is dated today and the stored one keeps its date. */
  function handleHoursChange(input: NumberInput): void {
    if (isDateChosen || effectiveEntry === null || storedHours === null) return;
    const isStoredFigure = tryParseDecimalInput(input, formatter.decimalSeparator) === storedHours;
    setValue(`${figure}.date`, isStoredFigure ? effectiveEntry.date : today);
  }

  const isCleared = hoursInput === '' && storedHours !== null;
  return (
    <Column gap="md">
      <NumberField
        name={`${figure}.hours`}
        label={`${label} hours saved a year`}
        labelColor={figureColors[figure].onPage}
        help={
          isCleared
            ? `Left blank, it stays at ${formatter.formatExactHours(storedHours)}.`
            : FIGURE_DEFINITIONS[figure]
        }
        onValueChange={handleHoursChange}
      />
      {hoursInput !== '' && hasEditableDate(figure, hoursInput) && (
        <DateField
          name={`${figure}.date`}
          label={figure === 'current' ? 'Date checked' : 'Date confirmed'}
          help={isDateChosen && storedHours !== null ? NEW_DATE_HELP : undefined}
          maxDay={today}
          formatter={formatter}
          onValueChange={() => setIsDateChosen(true)}
        />
      )}
    </Column>
  );
}
