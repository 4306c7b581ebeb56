import type { TFunction } from 'i18next';

import type { FailureCode } from '../logic/errors';

/** "4B" becomes "Unit 4B". A name such as "Front desk" or "Suite 200" stays as it is. */
export function formatUnit(t: TFunction, name: string): string {
  return /^(\S*\d\S*|\S{1,2})$/.test(name) ? t('unit', { name }) : name;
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
