import type { ReactNode } from 'react';

function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

/** Takes the focus when it appears, so that a screen reader announces each new screen. */
export function Title({ children }: { children: ReactNode }): ReactNode {
  return (
    <h1 ref={focusElement} tabIndex={-1}>
      {children}
    </h1>
  );
}
