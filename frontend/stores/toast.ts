import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Tone } from '../theme';

export interface Toast {
  message: string;
  tone?: Tone;
}

interface ToastState {
  toast: Toast | null;
  /** The number of open modals. Each draws the toast itself, above the root host. */
  modalHostCount: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, modalHostCount: 0 }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerModalToastHost(): () => void {
  useToastStore.setState((state) => ({ modalHostCount: state.modalHostCount + 1 }));
  return () => useToastStore.setState((state) => ({ modalHostCount: state.modalHostCount - 1 }));
}
