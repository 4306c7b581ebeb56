import type { Schemas } from '@lintel/api-client';

import type { Tone } from '../../theme';
import type { IconName } from '../ui';

type Pass = Schemas['Pass'];

export const KIND_ICONS: Record<Pass['kind'], IconName> = {
  pass: 'qr-code-outline',
  pin: 'keypad-outline',
};

export const STATUS_STYLES: Record<Pass['status'], { tone: Tone; icon: IconName }> = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  scheduled: { tone: 'accent', icon: 'time' },
  expired: { tone: 'neutral', icon: 'hourglass-outline' },
  used_up: { tone: 'neutral', icon: 'checkmark-done' },
  revoked: { tone: 'danger', icon: 'ban' },
};

export function getPassIcon({ isDelivery, weekly, kind }: Pass): IconName {
  if (isDelivery) return 'cube-outline';
  return weekly ? 'repeat' : KIND_ICONS[kind];
}
