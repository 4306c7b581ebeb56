import type { Schemas } from '@lintel/api-client';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../stores/session';
import type { Tone } from '../../theme';
import { KIND_ICONS } from '../passes/passAppearance';
import type { IconName } from '../ui';

type HistoryEntry = Schemas['HistoryEntry'];

const RESULT_TONES: Record<Schemas['HistoryResult'], Tone> = {
  ok: 'success',
  answered: 'success',
  pending: 'accent',
  ringing: 'accent',
  missed: 'warning',
  offline: 'warning',
  timeout: 'warning',
  declined: 'neutral',
  denied: 'danger',
};

const TYPE_ICONS: Record<Schemas['HistoryType'], IconName> = {
  call: 'call-outline',
  unlock: 'lock-open-outline',
  ...KIND_ICONS,
};

export interface EntrySummary {
  icon: IconName;
  origin: string;
  /** `origin` in full, for the detail sheet. */
  headline: string;
  actor: string;
  result: { label: string; tone: Tone };
}

function getOriginKey({
  type,
  source,
}: HistoryEntry): 'call' | 'callUnlock' | 'app' | 'pass' | 'pin' {
  if (type !== 'unlock') return type;
  return source === 'call' ? 'callUnlock' : 'app';
}

export function useEntrySummary(entry: HistoryEntry): EntrySummary {
  const { t } = useTranslation('history');
  const userId = useSessionStore((state) => state.session?.userId);

  function getActor(): string {
    if (entry.type === 'pass' || entry.type === 'pin') return entry.passLabel || t('guest');
    if (entry.type === 'call' && entry.result !== 'answered') {
      return t(entry.visitorMessage ? 'leftMessage' : 'visitor');
    }
    return entry.actorId === userId ? t('you') : entry.actorName || t('formerMember');
  }

  return {
    icon: TYPE_ICONS[entry.type],
    origin: t(`origins.${getOriginKey(entry)}`),
    headline: t(`headlines.${getOriginKey(entry)}`),
    actor: getActor(),
    result: { label: t(`results.${entry.result}`), tone: RESULT_TONES[entry.result] },
  };
}
