/** A local calendar day, as YYYY-MM-DD. Days sort correctly as strings. */
export type Day = string;

/** A UTC timestamp in the form that Date.toISOString returns. Instants sort correctly as strings. */
export type Instant = string;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

function toUtcDay(epochMs: number): Day {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns the calendar day on which `date` falls in the device's time zone. */
export function toLocalDay(date: Date): Day {
  return toUtcDay(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
}

/** Returns local noon on `day`. Some daylight-saving transitions skip midnight. */
export function toLocalDate(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

/** Rejects days such as 30 February, which Date.parse rolls over into the next month. */
export function isValidDay(text: string): boolean {
  const epochMs = Date.parse(text);
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(epochMs) && toUtcDay(epochMs) === text;
}

// Date.parse reads YYYY-MM-DD as UTC, so daylight saving cannot affect the next two functions.

export function addDays(day: Day, dayCount: number): Day {
  return toUtcDay(Date.parse(day) + dayCount * MS_PER_DAY);
}

export function countDaysBetween(startDay: Day, endDay: Day): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / MS_PER_DAY;
}

export function getMsUntilMidnight(now: Date): number {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime() - now.getTime();
}

/** Returns `now`, or 1 ms after the latest of `existingInstants` if `now` is not later than all. */
export function getNextInstant(now: Date, existingInstants: readonly Instant[]): Instant {
  const latest = existingInstants.reduce((max, instant) => (instant > max ? instant : max), '');
  const current = now.toISOString();
  return current > latest ? current : new Date(Date.parse(latest) + 1).toISOString();
}
