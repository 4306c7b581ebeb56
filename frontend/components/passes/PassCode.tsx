import type { Schemas } from '@lintel/api-client';
import { tokens } from '@lintel/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-qr-code';

import { isLiveStatus } from '../../services/passes/passStatus';
import { formatPin } from '../../services/passes/passText';
import { radius, space } from '../../theme';
import { IconTile, Text } from '../ui';
import { STATUS_STYLES } from './passAppearance';

const QR_SIZE = 176;
const PRIVATE_STYLE = { icon: 'lock-closed-outline', tone: 'neutral' } as const;

/** An ended pass shows no code. The server withholds the code of most other members' passes. */
export function PassCode({ pass }: { pass: Schemas['Pass'] }): ReactElement {
  const { t } = useTranslation('passes');
  const { code, createdByName } = pass;
  const isLive = isLiveStatus(pass.status);

  if (!isLive || code === null) {
    const privateNote = createdByName
      ? t('detail.private', { name: createdByName })
      : t('detail.privateUnnamed');
    return (
      <View style={styles.container}>
        <IconTile {...(isLive ? PRIVATE_STYLE : STATUS_STYLES[pass.status])} size={64} />
        <Text color="textSecondary" align="center">
          {isLive ? privateNote : t('detail.ended')}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {pass.kind === 'pin' ? (
        <View accessible role="img" aria-label={t('detail.pin', { digits: [...code].join(' ') })}>
          <Text
            variant="display"
            isTabular
            maxFontSizeMultiplier={1}
            style={styles.pin}
            testID="pass-pin"
          >
            {formatPin(code)}
          </Text>
        </View>
      ) : (
        <View accessible role="img" aria-label={t('detail.qrCode')} style={styles.quietZone}>
          <QRCode
            value={code}
            size={QR_SIZE}
            level="M"
            fgColor={tokens.qr.foreground}
            bgColor={tokens.qr.background}
          />
        </View>
      )}
      <Text variant="detail" color="textSecondary" align="center">
        {pass.isDelivery ? t('delivery.rule') : t(`detail.instructions.${pass.kind}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  pin: { fontSize: 46, lineHeight: 56, letterSpacing: 3, marginTop: space.sm },
  quietZone: {
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: tokens.qr.background,
  },
});
