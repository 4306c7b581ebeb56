import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getServices } from '../../services/appServices';
import type { DateTimePickerProps } from '../../services/dateTimePicker/dateTimePicker';
import { useIsCallVisible } from '../../stores/call';
import { Row } from './Row';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'onClose' | 'accessibilityLabel'> {
  title: string;
  isDisabled?: boolean;
}

export function DateTimeRow({ title, isDisabled, ...picker }: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = getServices();
  const { formatTime, formatWeekdayDate, formatDateTime } = useFormatters(picker.timeZone);
  const [isOpen, setIsOpen] = useState(false);
  // Android's picker is a dialog, which would cover the call screen.
  const isCallVisible = useIsCallVisible();
  const formatValue = { time: formatTime, date: formatWeekdayDate, datetime: formatDateTime }[
    picker.mode
  ];

  return (
    <View>
      <Row
        title={title}
        value={formatValue(picker.value)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && !isDisabled && !isCallVisible && (
        <DateTimePicker {...picker} accessibilityLabel={title} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}
