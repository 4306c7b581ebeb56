import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { EntranceAccess } from '../../services/entranceAccess';
import { useUnlockStatus } from '../../stores/unlocks';
import { ENTRANCE_ICONS } from '../entrances/entranceIcons';
import { IconTile, Row } from '../ui';
import { OpenButton } from './OpenButton';

export function EntranceRow({ entrance, membership }: EntranceAccess): ReactElement {
  const { t } = useTranslation('common');
  const isUnavailable = useIsOffline() || !entrance.online;
  const availableTone = useUnlockStatus(entrance.id) === 'opened' ? 'success' : 'accent';

  return (
    <Row
      title={entrance.name}
      detail={t(`entranceTypes.${entrance.type}`)}
      isDisabled={isUnavailable}
      leading={
        <IconTile
          icon={ENTRANCE_ICONS[entrance.type]}
          tone={isUnavailable ? 'neutral' : availableTone}
        />
      }
      trailing={<OpenButton entrance={entrance} membership={membership} />}
    />
  );
}
