import * as ExpoQuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { QuickActions } from './quickActions';

export function createExpoQuickActions(): QuickActions {
  return {
    setItems: (items) =>
      ExpoQuickActions.setItems(
        items.map(({ entranceId, title, subtitle, nonce }) => ({
          id: entranceId,
          title,
          subtitle,
          icon: Platform.OS === 'ios' ? 'symbol:lock.open' : null,
          params: { nonce },
        })),
      ),
    onSelect(handler) {
      const handleAction = ({ id, params }: ExpoQuickActions.Action): void =>
        handler({ entranceId: id, nonce: String(params?.nonce) });
      if (ExpoQuickActions.initial) handleAction(ExpoQuickActions.initial);
      const subscription = ExpoQuickActions.addListener(handleAction);
      return () => subscription.remove();
    },
  };
}
