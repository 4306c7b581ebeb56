import type { ReactElement } from 'react';

import { DateTimeRow } from './DateTimeRow';

interface TimeOfDayRowProps {
  title: string;
  /** "HH:MM", without a time zone. */
  value: string;
  onChange: (value: string) => void;
  isDisabled?: boolean;
}

/** The picker edits an instant. A day in UTC has every time of day, unlike one with a clock change. */
export function TimeOfDayRow({ value, onChange, ...props }: TimeOfDayRowProps): ReactElement {
  return (
    <DateTimeRow
      {...props}
      mode="time"
      timeZone="UTC"
      value={new Date(`2000-01-01T${value}:00Z`)}
      onChange={(date) => onChange(date.toISOString().slice(11, 16))}
    />
  );
}
