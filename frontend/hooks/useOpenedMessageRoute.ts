import { router } from 'expo-router';
import { useEffect } from 'react';

import { useOpenedMessageStore } from '../stores/openedMessage';

/** Opens the route of a tapped notification. Call it once, inside the signed-in navigator. */
export function useOpenedMessageRoute(): void {
  const path = useOpenedMessageStore((state) => state.path);
  useEffect(() => {
    if (path === null) return;
    useOpenedMessageStore.setState({ path: null });
    router.navigate(path);
  }, [path]);
}
