import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { spacing } from '../theme';
import { type Day, toLocalDate, toLocalDay } from '../utils/dates';
import { waitForPaint } from '../utils/paint';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface CalendarDialogProps {
  title: string;
  selectedDay: Day;
  minDay?: Day;
  maxDay?: Day;
  onSelect: (day: Day) => void;
  /** Called after a selection, and on cancellation. */
  onClose: () => void;
}

/** The calendar is in English, like the rest of the interface. */
const CALENDAR_LOCALE = 'en';
/** The number of years that the year picker lists on each side of the selected one. */
const YEAR_RANGE = 5;
/** Fits a month that spans six weeks. */
const CALENDAR_HEIGHT = 428;
/** Seven of the calendar's 46-point days, plus the dialog's border. */
const CALENDAR_WIDTH = 324;

registerTranslation(CALENDAR_LOCALE, en);

export function CalendarDialog({
  title,
  selectedDay,
  minDay,
  maxDay,
  onSelect,
  onClose,
}: CalendarDialogProps): ReactElement {
  const selectedDate = toLocalDate(selectedDay);
  // The calendar indexes months from the system date, so its range must include the current year.
  const requiredYears = [selectedDate.getFullYear(), new Date().getFullYear()];

  // The dialog is drawn before the calendar. Deferred is unsuitable for a render this long, because
  // other updates restart it.
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    void waitForPaint().then(() => setIsPainted(true));
  }, []);

  function handleChange({ date }: { date: Date | undefined }): void {
    if (date) onSelect(toLocalDay(date));
    onClose();
  }

  return (
    <Dialog
      title={title}
      minWidth={CALENDAR_WIDTH}
      onDismiss={onClose}
      actions={<Button label="Cancel" variant="outlined" onPress={onClose} />}
    >
      <View style={styles.calendar}>
        {isPainted && (
          <Calendar
            mode="single"
            locale={CALENDAR_LOCALE}
            startWeekOnMonday
            date={selectedDate}
            startYear={Math.min(...requiredYears) - YEAR_RANGE}
            endYear={Math.max(...requiredYears) + YEAR_RANGE}
            validRange={{
              startDate: minDay ? toLocalDate(minDay) : undefined,
              endDate: maxDay ? toLocalDate(maxDay) : undefined,
            }}
            onChange={handleChange}
          />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, flexShrink: 1, marginVertical: -spacing.lg },
});
