import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Text } from '../ui';

/** The heading of a sign-in or onboarding step. */
export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, marginTop: space.sm, marginBottom: space.md },
});
