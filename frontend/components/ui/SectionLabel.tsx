import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Text, type TextProps } from './Text';

export function SectionLabel({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      style={[styles.label, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.sm },
});
