import type { Schemas } from '@lintel/api-client';
import type { TFunction } from 'i18next';

type Member = Schemas['HouseholdMember'];

const HOUR_MS = 60 * 60_000;

function getRemainingHours({ inviteExpiresAt }: Member): number {
  return inviteExpiresAt ? (Date.parse(inviteExpiresAt) - Date.now()) / HOUR_MS : Infinity;
}

export function isInviteExpired(member: Member): boolean {
  return getRemainingHours(member) <= 0;
}

export function formatInviteExpiry(member: Member, t: TFunction<'household'>): string {
  if (!member.inviteExpiresAt) return t('invited');
  if (isInviteExpired(member)) return t('expiry.expired');
  const hourCount = Math.ceil(getRemainingHours(member));
  return hourCount < 24
    ? t('expiry.hours', { count: hourCount })
    : t('expiry.days', { count: Math.round(hourCount / 24) });
}
