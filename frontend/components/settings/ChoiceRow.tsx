import { type ReactElement, useState } from 'react';

import { playHaptic } from '../../services/haptics';
import { type IconName, Row, RowGroup, Sheet } from '../ui';
import { SettingIcon } from './Section';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens a sheet of the options. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);

  function selectValue(selectedValue: Value): void {
    playHaptic('selection');
    setIsChoosing(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Row
        title={title}
        value={options.find((option) => option.value === value)?.label}
        leading={<SettingIcon icon={icon} />}
        hasChevron
        onPress={() => setIsChoosing(true)}
      />
      <Sheet isVisible={isChoosing} title={title} onClose={() => setIsChoosing(false)}>
        <RowGroup role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <Row
              key={option.value}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
