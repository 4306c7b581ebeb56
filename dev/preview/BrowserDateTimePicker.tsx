import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../frontend/services/dateTimePicker/dateTimePicker';
import { radius, space, typography, useTheme } from '../../frontend/theme';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { type, pattern } = INPUTS[mode];
  const formatValue = (date: Date): string => format(new TZDate(date, timeZone), pattern);

  function handleInput(text: string): void {
    const date = parse(text, pattern, new TZDate(value, timeZone));
    if (isValid(date)) onChange(new Date(date.getTime()));
  }

  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      defaultValue={formatValue(value)}
      min={minimumDate && formatValue(minimumDate)}
      max={maximumDate && formatValue(maximumDate)}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        margin: `0 ${space.md}px ${space.md}px`,
        padding: space.md,
        border: 0,
        borderRadius: radius.button,
        background: colors.surfaceRaised,
        color: colors.textPrimary,
        colorScheme: scheme,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
