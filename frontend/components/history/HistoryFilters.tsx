import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { HistoryFilter } from '../../queries/history';
import { SCREEN_GUTTER, space } from '../../theme';
import { Chip } from '../ui';

const TYPES = [undefined, 'call', 'unlock', 'pass', 'pin'] as const;

interface FilterChipsProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function FilterChips<Value extends string | undefined>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.value ?? 'all'}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

interface HistoryFiltersProps {
  filter: HistoryFilter;
  properties: Schemas['Property'][];
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({
  filter,
  properties,
  onChange,
}: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation('history');
  return (
    <View style={styles.filters}>
      <FilterChips
        accessibilityLabel={t('filters.type')}
        options={TYPES.map((value) => ({ value, label: t(`filters.${value ?? 'all'}`) }))}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      {properties.length > 1 && (
        <FilterChips
          accessibilityLabel={t('filters.property')}
          options={[
            { value: undefined, label: t('filters.allProperties') },
            ...properties.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.propertyId}
          onChange={(propertyId) => onChange({ ...filter, propertyId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingBottom: space.md },
  chips: { gap: space.sm, paddingHorizontal: SCREEN_GUTTER },
});
