import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TOUCH_TARGET, useTheme } from '../../theme';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['accent', 'success', 'warning'];

function getInitials(name: string): string {
  const [firstWord = [], ...otherWords] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word));
  const secondInitial = otherWords.at(-1)?.[0] ?? firstWord[1];
  return [firstWord[0], secondInitial].join('').toUpperCase();
}

function getTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

export function Avatar({
  name,
  size = TOUCH_TARGET,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const { foreground, background } = useTheme().tones[getTone(name)];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor: background },
      ]}
    >
      <Text
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
