import { type ReactElement, useState } from 'react';

import type { Formatter } from '../lib/formatter';
import type { Day } from '../utils/dates';
import { CalendarDialog } from './CalendarDialog';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface DateFieldProps extends FieldProps<Day> {
  formatter: Formatter;
  maxDay?: Day;
}

export function DateField({ formatter, maxDay, ...fieldProps }: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field<Day>
      {...fieldProps}
      renderControl={({ value, hasError, onChange }) => (
        <>
          <PickerButton
            fieldLabel={fieldProps.label}
            text={formatter.formatDay(value)}
            icon="calendar-outline"
            hasError={hasError}
            onPress={() => setIsOpen(true)}
          />
          {isOpen && (
            <CalendarDialog
              title={fieldProps.label}
              selectedDay={value}
              maxDay={maxDay}
              onSelect={onChange}
              onClose={() => setIsOpen(false)}
            />
          )}
        </>
      )}
    />
  );
}
