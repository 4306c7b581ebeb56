import type { Schemas } from '@lintel/api-client';

import type { IconName } from '../ui';

export const ENTRANCE_ICONS: Record<Schemas['Entrance']['type'], IconName> = {
  gate: 'car-outline',
  door: 'business-outline',
  garage: 'car-sport-outline',
  elevator: 'swap-vertical-outline',
};
