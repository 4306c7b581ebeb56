import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Text } from '../ui';

/** The heading of a sign-in or onboarding step. */
export function Intro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, marginTop: space.sm, marginBottom: space.md },
});
