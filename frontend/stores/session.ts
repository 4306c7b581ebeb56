import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  /** `unreadable`: the token store failed, so whether a session exists is still unknown. */
  status: 'loading' | 'unreadable' | 'signedOut' | 'signedIn';
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({ status: 'loading', session: null }));

function isSettled({ status }: SessionState): boolean {
  return status === 'signedIn' || status === 'signedOut';
}

/** Resolves once the token store has been read and the offline cache restored. */
export function waitForSession(): Promise<Session | null> {
  const currentState = useSessionStore.getState();
  if (isSettled(currentState)) return Promise.resolve(currentState.session);
  return new Promise((resolve) => {
    const unsubscribe = useSessionStore.subscribe((state) => {
      if (!isSettled(state)) return;
      unsubscribe();
      resolve(state.session);
    });
  });
}
