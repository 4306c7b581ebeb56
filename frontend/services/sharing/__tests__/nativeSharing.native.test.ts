import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createNativeSharing } from '../nativeSharing';

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test("the platform's own wallet receives the URL and no header", async () => {
  const [expectedProvider, openExpected] =
    Platform.OS === 'ios' ? ['apple', openBrowserAsync] : ['google', openURL];
  const sharing = createNativeSharing();

  await sharing.openWallet('https://lintel.test/wallet');

  expect(sharing.walletProvider).toBe(expectedProvider);
  expect(openExpected).toHaveBeenCalledWith('https://lintel.test/wallet');
});

test('an image is shared as the downloaded file', async () => {
  jest.mocked(File.downloadFileAsync).mockResolvedValue({ uri: 'file:///pass.png' } as File);

  await createNativeSharing().shareImage('https://lintel.test/qr.png');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///pass.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});
