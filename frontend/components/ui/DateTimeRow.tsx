import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getServices } from '../../services/appServices';
import type { DateTimePickerProps } from '../../services/dateTimePicker/dateTimePicker';
import { Row } from './Row';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'onClose' | 'accessibilityLabel'> {
  title: string;
  isDisabled?: boolean;
}

export function DateTimeRow({ title, isDisabled, ...picker }: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = getServices();
  const { formatTime, formatWeekdayDate, formatDateTime } = useFormatters(picker.timeZone);
  const [isOpen, setIsOpen] = useState(false);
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
      {isOpen && !isDisabled && (
        <DateTimePicker {...picker} accessibilityLabel={title} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}
