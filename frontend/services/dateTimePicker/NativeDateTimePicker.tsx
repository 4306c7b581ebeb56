import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useTheme } from '../../theme';
import type { DateTimePickerProps } from './dateTimePicker';

function InlinePicker({
  timeZone,
  onChange,
  onClose,
  ...props
}: DateTimePickerProps): ReactElement {
  const { scheme } = useTheme();
  const { i18n } = useTranslation();
  const [{ uses24hourClock }] = useCalendars();
  return (
    <DateTimePicker
      {...props}
      display="spinner"
      locale={`${i18n.language}@hours=${uses24hourClock ? 'h23' : 'h12'}`}
      themeVariant={scheme}
      timeZoneName={timeZone}
      onValueChange={(_, value) => onChange(value)}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** `dismiss` rejects when the activity is gone, and then no dialog is left either. */
function dismissDialogs(): void {
  void Promise.allSettled([
    DateTimePickerAndroid.dismiss('date'),
    DateTimePickerAndroid.dismiss('time'),
  ]);
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
function DialogPicker(props: DateTimePickerProps): null {
  const [{ uses24hourClock }] = useCalendars();

  function openDialog(mode: 'date' | 'time', value: Date): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24hourClock ?? undefined,
      timeZoneName: props.timeZone,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      onDismiss: props.onClose,
      onValueChange: (_, selectedValue) => {
        if (props.mode === 'datetime' && mode === 'date') return openDialog('time', selectedValue);
        props.onChange(selectedValue);
        props.onClose();
      },
    });
  }

  const openFirstDialog = useEffectEvent(() =>
    openDialog(props.mode === 'time' ? 'time' : 'date', props.value),
  );
  useEffect(() => {
    openFirstDialog();
    return dismissDialogs;
  }, []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
