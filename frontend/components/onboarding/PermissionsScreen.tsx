import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import type { PermissionName } from '../../queries/permissions';
import { Intro } from '../auth/Intro';
import { Button, Screen } from '../ui';
import { BrandHeader } from './BrandHeader';
import { PermissionCard } from './PermissionCard';

const REQUIRED_PERMISSIONS: PermissionName[] = ['notifications', 'microphone'];
const ALL_PERMISSIONS: PermissionName[] = [...REQUIRED_PERMISSIONS, 'location'];

export function PermissionsScreen({ onComplete }: { onComplete: () => void }): ReactElement | null {
  const { t } = useTranslation(['auth', 'common']);
  const { permissions, requestPermission } = usePermissions();
  const [hasPrompted, setHasPrompted] = useState(false);
  const isUndetermined = (name: PermissionName): boolean => permissions?.[name] === 'undetermined';

  const isUnnecessary = !!permissions && !hasPrompted && !ALL_PERMISSIONS.some(isUndetermined);
  useEffect(() => {
    if (isUnnecessary) onComplete();
  }, [isUnnecessary, onComplete]);

  if (!permissions || isUnnecessary) return null;

  async function promptFor(names: PermissionName[]): Promise<void> {
    setHasPrompted(true);
    // The system shows one prompt at a time.
    for (const name of names) await requestPermission(name);
  }

  return (
    <Screen
      header={<BrandHeader hasSettings={false} />}
      footer={
        <Button
          label={t('common:actions.continue')}
          variant="solid"
          size="large"
          onPress={() => promptFor(REQUIRED_PERMISSIONS.filter(isUndetermined)).finally(onComplete)}
        />
      }
    >
      <Intro title={t('permissions.title')} message={t('permissions.message')} />
      {ALL_PERMISSIONS.map((name) => (
        <PermissionCard
          key={name}
          name={name}
          status={permissions[name]}
          isOptional={!REQUIRED_PERMISSIONS.includes(name)}
          onRequest={() => promptFor([name])}
        />
      ))}
    </Screen>
  );
}
