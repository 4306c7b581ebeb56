import type { ReactElement } from 'react';

import { Text } from '../ui';
import { usePassText } from './usePassText';

/** Renders nothing while the phone is on the property's time. */
export function TimeZoneNote({ timeZone }: { timeZone: string }): ReactElement | null {
  const { t, formatters } = usePassText(timeZone);
  if (!formatters.timeZoneLabel) return null;
  return (
    <Text variant="detail" color="textSecondary">
      {t('timeZone', { timeZone: formatters.timeZoneLabel })}
    </Text>
  );
}
