import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { TextContext } from '../../services/passes/passText';

export function usePassText(timeZone: string): TextContext {
  const { t } = useTranslation('passes');
  return { t, formatters: useFormatters(timeZone) };
}
