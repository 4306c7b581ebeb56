import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMe } from '../../queries/me';
import { useUpdateMembership } from '../../queries/memberships';
import { reportFailure } from '../../services/feedback';
import { Row, Switch } from '../ui';
import { Section, SettingIcon } from './Section';

type Membership = Schemas['Membership'];

function PanelNameRow({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation('settings');
  const { formatUnit } = useFormatters();
  const isOffline = useIsOffline();
  const { mutate, isPending, variables } = useUpdateMembership();
  const unit = formatUnit(membership.unitName);

  return (
    <Row
      title={membership.property.name}
      detail={unit}
      leading={<SettingIcon icon="id-card-outline" />}
      trailing={
        <Switch
          accessibilityLabel={t('panel.switch', { property: membership.property.name, unit })}
          value={isPending ? variables.showNameOnPanel : membership.showNameOnPanel}
          isDisabled={isOffline}
          onValueChange={(showNameOnPanel) =>
            !isPending && mutate({ id: membership.id, showNameOnPanel }, { onError: reportFailure })
          }
        />
      }
    />
  );
}

export function PanelNameSection({ memberships }: { memberships: Membership[] }): ReactElement {
  const { t } = useTranslation('settings');
  const isUnnamed = useMe().data?.displayName === '';
  return (
    <Section title={t('sections.panel')} hint={t(isUnnamed ? 'panel.needsName' : 'panel.hint')}>
      {memberships.map((membership) => (
        <PanelNameRow key={membership.id} membership={membership} />
      ))}
    </Section>
  );
}
