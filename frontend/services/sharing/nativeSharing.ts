import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import type { Sharing } from './sharing';

/** expo-sharing takes local files only. Each download replaces the previous one. */
async function shareImage(pngUrl: string): Promise<void> {
  const destination = new File(Paths.cache, 'lintel-pass.png');
  const file = await File.downloadFileAsync(pngUrl, destination, { idempotent: true });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}

export function createNativeSharing(): Sharing {
  const isIos = Platform.OS === 'ios';
  return {
    walletProvider: isIos ? 'apple' : 'google',
    shareText: (message) => Share.share({ message }),
    shareImage,
    // The in-app browser presents a .pkpass file. Google's save link belongs to its Wallet app.
    openWallet: (walletUrl) => (isIos ? openBrowserAsync(walletUrl) : openURL(walletUrl)),
  };
}
