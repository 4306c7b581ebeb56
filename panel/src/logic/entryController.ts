import { type ApiClient, getUnlockFailure, type Schemas, unwrapResponse } from '@lintel/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type FailureCode, getFailureCode } from './errors';

export interface EntryCode {
  kind: 'pass' | 'pin';
  code: string;
  unitId?: string;
}

export interface Refusal extends Partial<Omit<Schemas['PanelEntry'], 'result' | 'messageKey'>> {
  kind: EntryCode['kind'];
  reason: FailureCode;
}

export type EntryState =
  | { phase: 'idle' }
  | { phase: 'checking' }
  | { phase: 'needsUnit'; code: string }
  | { phase: 'refused'; refusal: Refusal };

export interface EntryController {
  store: StoreApi<EntryState>;
  submitCode: (entryCode: EntryCode) => Promise<void>;
  reset: () => void;
}

export function createEntryController(api: ApiClient, onOpened: () => void): EntryController {
  const store = createStore<EntryState>(() => ({ phase: 'idle' }));

  /** Sent once: an unlock is never retried. Returns null when the door opened. */
  async function requestEntry(body: EntryCode): Promise<EntryState | null> {
    const { kind, code } = body;
    const params = { header: { 'Idempotency-Key': crypto.randomUUID() } };
    try {
      const { result, messageKey, ...details } = await unwrapResponse(
        api.POST('/api/v1/panel/entries', { params, body }),
      );
      const reason = getUnlockFailure({ result, messageKey });
      if (reason === null) return null;
      if (reason === 'pin_unit_required') return { phase: 'needsUnit', code };
      return { phase: 'refused', refusal: { ...details, kind, reason } };
    } catch (error) {
      // A QR code from elsewhere can hold characters that the server refuses.
      const failure = getFailureCode(error);
      const reason = failure === 'validation_error' ? 'pass_unknown' : failure;
      return { phase: 'refused', refusal: { kind, reason } };
    }
  }

  async function submitCode(entryCode: EntryCode): Promise<void> {
    if (store.getState().phase === 'checking') return;
    const checkingState: EntryState = { phase: 'checking' };
    store.setState(checkingState, true);
    const nextState = await requestEntry(entryCode);
    if (store.getState() !== checkingState) return;
    if (nextState === null) onOpened();
    store.setState(nextState ?? { phase: 'idle' }, true);
  }

  return { store, submitCode, reset: () => store.setState({ phase: 'idle' }, true) };
}
