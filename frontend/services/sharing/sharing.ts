export type WalletProvider = 'apple' | 'google';

/** Hands a pass to other apps. The URLs carry their own token, so none gets a bearer header. */
export interface Sharing {
  walletProvider: WalletProvider;
  shareText: (message: string) => Promise<unknown>;
  shareImage: (pngUrl: string) => Promise<unknown>;
  openWallet: (walletUrl: string) => Promise<unknown>;
}
