import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { supportsKind } from '../../services/passes/passForm';
import { Chip, FieldError, SectionLabel, Text } from '../ui';
import { ChipGroup, toggleItem } from './ChipGroup';

interface EntrancePickerProps {
  entrances: Schemas['Entrance'][];
  kind: Schemas['PassKind'];
  selectedIds: string[];
  error?: string;
  onChange: (selectedIds: string[]) => void;
}

export function EntrancePicker({
  entrances,
  kind,
  selectedIds,
  error,
  onChange,
}: EntrancePickerProps): ReactElement {
  const { t } = useTranslation('passes');
  const unavailableNames = entrances
    .filter((entrance) => !supportsKind(entrance, kind))
    .map(({ name }) => name);

  return (
    <>
      <SectionLabel>{t('form.entrances')}</SectionLabel>
      <ChipGroup aria-label={t('form.entrances')}>
        {entrances.map((entrance) => (
          <Chip
            key={entrance.id}
            role="checkbox"
            label={entrance.name}
            isDisabled={!supportsKind(entrance, kind)}
            isSelected={supportsKind(entrance, kind) && selectedIds.includes(entrance.id)}
            onPress={() => onChange(toggleItem(selectedIds, entrance.id))}
          />
        ))}
      </ChipGroup>
      {unavailableNames.length > 0 && (
        <Text variant="detail" color="textSecondary">
          {t(`form.unavailable.${kind}`, { names: unavailableNames.join(', ') })}
        </Text>
      )}
      {error && <FieldError message={error} />}
    </>
  );
}
