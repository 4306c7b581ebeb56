import { type ReactNode, useEffect, useRef } from 'react';

interface StubModalProps {
  isVisible: boolean;
  onModalHide?: () => void;
  children: ReactNode;
}

/** react-native-modal without its animations. */
export function StubModal({ isVisible, onModalHide, children }: StubModalProps): ReactNode {
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    if (wasVisible.current && !isVisible) onModalHide?.();
    wasVisible.current = isVisible;
  });
  return isVisible ? children : null;
}
