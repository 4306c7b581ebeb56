import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '../../theme';
import { type IconName, IconTile, RowGroup, SectionLabel, Text } from '../ui';

const ICON_SIZE = 32;

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>{children}</RowGroup>
      {hint && (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      )}
    </>
  );
}

export function SettingIcon({ icon, tone }: { icon: IconName; tone?: Tone }): ReactElement {
  return <IconTile icon={icon} tone={tone} size={ICON_SIZE} />;
}
