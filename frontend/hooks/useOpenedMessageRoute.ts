import { router } from 'expo-router';
import { useEffect } from 'react';

import { useOpenedMessageStore } from '../stores/openedMessage';
import { useToastStore } from '../stores/toast';

const TAB_PATH_PATTERN = /^\/(passes|history|household)?(\?|$)/;

function openPath(path: string): void {
  // From a screen above the tabs, `navigate` would push a second copy of them.
  if (TAB_PATH_PATTERN.test(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens the route of a tapped notification. Call it once, inside the signed-in navigator. */
export function useOpenedMessageRoute(): void {
  const path = useOpenedMessageStore((state) => state.path);
  // Each `ModalFrame` dismisses itself while `path` is set. iOS presents no modal above another.
  const isModalOpen = useToastStore((state) => state.modalHostCount > 0);
  useEffect(() => {
    if (path === null || isModalOpen) return;
    useOpenedMessageStore.setState({ path: null });
    openPath(path);
  }, [path, isModalOpen]);
}
