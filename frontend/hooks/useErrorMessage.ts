import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../services/errorMessage';

/** Returns `getErrorMessage`, and renders the caller again when the language changes. */
export function useErrorMessage(): typeof getErrorMessage {
  useTranslation('errors');
  return getErrorMessage;
}
