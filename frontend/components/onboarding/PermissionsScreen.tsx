import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import type { PermissionName } from '../../queries/permissions';
import { StepHeading } from '../auth/StepHeading';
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

  async function requestPermissions(names: PermissionName[]): Promise<void> {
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
          onPress={() =>
            requestPermissions(REQUIRED_PERMISSIONS.filter(isUndetermined)).finally(onComplete)
          }
        />
      }
    >
      <StepHeading title={t('permissions.title')} message={t('permissions.message')} />
      {ALL_PERMISSIONS.map((name) => (
        <PermissionCard
          key={name}
          name={name}
          status={permissions[name]}
          isOptional={!REQUIRED_PERMISSIONS.includes(name)}
          onRequest={() => requestPermissions([name])}
        />
      ))}
    </Screen>
  );
}
