import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { motion, radius, space, useTheme } from '../../theme';
import { Icon, Text } from '../ui';

export function EntrySnapshot({ entryId, url }: { entryId: string; url: string }): ReactElement {
  const { t } = useTranslation('history');
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceRaised }]}>
      {failedUrl === url ? (
        <View style={styles.failure}>
          <Icon name="image-outline" size={28} color={colors.textSecondary} />
          <Text variant="detail" color="textSecondary" align="center">
            {t('detail.snapshotFailed')}
          </Text>
        </View>
      ) : (
        <Image
          accessible
          accessibilityLabel={t('detail.snapshot')}
          source={{ uri: url, cacheKey: entryId }}
          // A visitor's picture must not outlive the server's retention on this phone.
          cachePolicy="memory"
          contentFit="contain"
          transition={motion.transitionMs}
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  image: { width: '100%', aspectRatio: 4 / 3 },
  failure: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
