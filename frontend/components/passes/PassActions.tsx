import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getLanguage } from '../../locales';
import { getServices } from '../../services/appServices';
import { reportFailure, reportSuccess } from '../../services/feedback';
import type { ShareablePass } from '../../services/passes/passStatus';
import { radius, space, useTheme } from '../../theme';
import { Icon, type IconName, PressableScale, Text } from '../ui';

const ICON_SIZE = 22;

interface ActionTileProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  runAction: () => Promise<unknown>;
}

function ActionTile({ label, icon, isDisabled = false, runAction }: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const [isRunning, setIsRunning] = useState(false);

  async function handlePress(): Promise<void> {
    setIsRunning(true);
    await runAction().catch(reportFailure);
    setIsRunning(false);
  }

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isRunning}
      disabled={isDisabled || isRunning}
      onPress={() => void handlePress()}
      style={[
        styles.tile,
        !isStacked && styles.equalWidth,
        { backgroundColor: colors.surfaceRaised },
      ]}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors.accentText} style={styles.spinner} />
      ) : (
        <Icon
          name={icon}
          size={ICON_SIZE}
          color={isDisabled ? colors.textSecondary : colors.accentText}
        />
      )}
      <Text variant="caption" align="center" color={isDisabled ? 'textSecondary' : 'textPrimary'}>
        {label}
      </Text>
    </PressableScale>
  );
}

function appendLanguage(url: string): string {
  return `${url}?lang=${getLanguage()}`;
}

export function PassActions({ pass }: { pass: ShareablePass }): ReactElement {
  const { t } = useTranslation('passes');
  const isOffline = useIsOffline();
  const isStacked = useIsLargeText();
  const { walletProvider, openWallet, shareImage } = getServices().sharing;
  const walletUrl = walletProvider === 'apple' ? pass.appleWalletUrl : pass.googleWalletUrl;
  const { qrImageUrl } = pass;

  async function copyText(text: string, confirmation: string): Promise<void> {
    await setStringAsync(text);
    reportSuccess(confirmation);
  }

  return (
    <View style={[styles.tiles, !isStacked && styles.horizontal]}>
      {pass.kind === 'pin' && (
        <ActionTile
          label={t('actions.copyPin')}
          icon="copy-outline"
          runAction={() => copyText(pass.code, t('actions.pinCopied'))}
        />
      )}
      <ActionTile
        label={t('actions.copyLink')}
        icon="link-outline"
        runAction={() => copyText(pass.guestUrl, t('actions.linkCopied'))}
      />
      {qrImageUrl && (
        <ActionTile
          label={t('actions.shareImage')}
          icon="image-outline"
          isDisabled={isOffline}
          runAction={() => shareImage(appendLanguage(qrImageUrl))}
        />
      )}
      {walletUrl && (
        <ActionTile
          label={t(`actions.wallet.${walletProvider}`)}
          icon="wallet-outline"
          isDisabled={isOffline}
          runAction={() => openWallet(appendLanguage(walletUrl))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm },
  horizontal: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  tile: {
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.buttonLarge,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  spinner: { height: ICON_SIZE },
});
