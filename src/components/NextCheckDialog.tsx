import { type ReactElement, useState } from 'react';

import { NEXT_CHECK_INTERVALS_IN_DAYS } from '../config';
import type { Formatter } from '../lib/formatter';
import { colors } from '../theme';
import { addDays, type Day } from '../utils/dates';
import { AppText } from './AppText';
import { Button } from './Button';
import { CalendarDialog } from './CalendarDialog';
import { Dialog, DialogBody } from './Dialog';
import { Column } from './Layout';
import { LinkRow } from './LinkRow';

interface NextCheckDialogProps {
  nextCheckAt: Day | null;
  today: Day;
  formatter: Formatter;
  /** `null` removes the scheduled check. */
  onSelect: (nextCheckAt: Day | null) => void;
  onDismiss: () => void;
}

export function NextCheckDialog({
  nextCheckAt,
  today,
  formatter,
  onSelect,
  onDismiss,
}: NextCheckDialogProps): ReactElement {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isScheduledAhead = nextCheckAt !== null && nextCheckAt >= today;

  if (isCalendarOpen) {
    return (
      <CalendarDialog
        title="Next check"
        selectedDay={isScheduledAhead ? nextCheckAt : today}
        minDay={today}
        onSelect={onSelect}
        onClose={() => setIsCalendarOpen(false)}
      />
    );
  }

  const dismissLabel = isScheduledAhead ? `Keep ${formatter.formatDay(nextCheckAt)}` : 'Not now';
  return (
    <Dialog
      title="When will you check again?"
      onDismiss={onDismiss}
      actions={<Button label={dismissLabel} variant="outlined" onPress={onDismiss} />}
    >
      <DialogBody>
        <AppText color={colors.textSecondary}>
          Home shows the check once it is due. There are no notifications.
        </AppText>
        <Column>
          {NEXT_CHECK_INTERVALS_IN_DAYS.map((dayCount) => {
            const day = addDays(today, dayCount);
            return (
              <LinkRow
                key={dayCount}
                icon="time-outline"
                title={`In ${dayCount} days`}
                detail={formatter.formatDay(day)}
                onPress={() => onSelect(day)}
              />
            );
          })}
          <LinkRow
            icon="calendar-outline"
            title="On a date"
            onPress={() => setIsCalendarOpen(true)}
          />
          {nextCheckAt !== null && (
            <LinkRow
              icon="close"
              tone="neutral"
              title="No next check"
              onPress={() => onSelect(null)}
            />
          )}
        </Column>
      </DialogBody>
    </Dialog>
  );
}
