import { showToast } from '../stores/toast';
import { getErrorMessage } from './errorMessage';
import { playHaptic } from './haptics';

export function reportSuccess(message: string): void {
  playHaptic('success');
  showToast({ message, tone: 'success' });
}

export function reportFailure(error: unknown): void {
  playHaptic('error');
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}
