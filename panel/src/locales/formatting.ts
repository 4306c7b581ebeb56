import { isUnitNumber } from '@lintel/api-client';
import type { TFunction } from 'i18next';

import type { FailureCode } from '../logic/errors';

export function formatUnit(t: TFunction, name: string): string {
  return isUnitNumber(name) ? t('unit', { name }) : name;
}

export function formatFailure(t: TFunction, failure: FailureCode): string {
  switch (failure) {
    case 'rate_limited':
      return t('errors.rateLimited');
    case 'invalid_pairing_code':
      return t('pairing.invalid');
    case 'message_not_allowed':
      return t('message.notAllowed');
    default:
      return t('errors.network');
  }
}
