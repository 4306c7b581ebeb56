import type { Sharing } from '../../frontend/services/sharing/sharing';

export function createBrowserSharing(): Sharing {
  const openTab = async (url: string): Promise<unknown> => window.open(url, '_blank', 'noopener');
  return {
    walletProvider: 'apple',
    shareText: async (message) => window.alert(`On a phone, the share sheet sends:\n\n${message}`),
    shareImage: openTab,
    openWallet: openTab,
  };
}
