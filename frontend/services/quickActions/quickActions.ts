export interface QuickActionSelection {
  entranceId: string;
  /** Proves that the selection came from a shortcut that this app published. */
  nonce: string;
}

export interface QuickAction extends QuickActionSelection {
  title: string;
  subtitle: string;
}

/** The shortcuts on the app's home-screen icon. */
export interface QuickActions {
  setItems(items: QuickAction[]): Promise<void>;
  /** Also calls `handler` with the selection that launched the app. */
  onSelect(handler: (selection: QuickActionSelection) => void): () => void;
}
