import { i18n } from '../locales';
import { queryClient } from '../queries/queryClient';
import {
  resetEntranceUsage,
  rotateQuickActionNonce,
  useEntranceUsageStore,
} from '../stores/entranceUsage';
import { resetAccountPreferences, usePreferencesStore } from '../stores/preferences';
import { type Session, useSessionStore } from '../stores/session';
import { showToast } from '../stores/toast';
import { resetUnlockStatuses } from '../stores/unlocks';
import { getServices } from './appServices';
import { closeOfflineCache, openOfflineCache } from './offlineCache';

const SESSION_KEY = 'lintel.session';

let pendingRestore: Promise<void> | undefined;

async function activateSession(session: Session): Promise<void> {
  await openOfflineCache(session.userId);
  useSessionStore.setState({ status: 'signedIn', session });
}

async function loadStoredSession(): Promise<void> {
  try {
    const [storedSession] = await Promise.all([
      getServices().tokenStore.getItem(SESSION_KEY),
      usePreferencesStore.persist.rehydrate(),
      useEntranceUsageStore.persist.rehydrate(),
    ]);
    if (storedSession) await activateSession(JSON.parse(storedSession) as Session);
    else useSessionStore.setState({ status: 'signedOut' });
  } catch (error) {
    console.warn('Token store read failed', error);
    useSessionStore.setState({ status: 'unreadable' });
  }
}

/**
 * Loads the preferences, the session and its cache, without a request. Concurrent calls share one
 * load, because each load starts a cache persister and sign-out stops only one.
 */
export function restoreSession(): Promise<void> {
  pendingRestore ??= loadStoredSession().finally(() => (pendingRestore = undefined));
  return pendingRestore;
}

/** The keychain can become readable later, for example after the phone's first unlock. */
export function retryUnreadableSession(): void {
  if (useSessionStore.getState().status === 'unreadable') void restoreSession();
}

export async function beginSession(session: Session): Promise<void> {
  await getServices().tokenStore.setItem(SESSION_KEY, JSON.stringify(session));
  // The store saves only on a change, and a cold start must find the nonce that the icon carries.
  rotateQuickActionNonce();
  await activateSession(session);
}

/** Removes the session and all of its data from this phone, without telling the server. */
export async function endSession(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ status: 'signedOut', session: null });

  // A token that survives a failed removal gets a 401 at the next launch, which ends here again.
  const removals = Promise.allSettled([
    closeOfflineCache(session.userId),
    getServices().tokenStore.removeItem(SESSION_KEY),
  ]);
  queryClient.clear();
  resetAccountPreferences();
  resetEntranceUsage();
  resetUnlockStatuses();
  await removals;
}

export function handleUnauthorized(): void {
  void endSession();
  showToast({ message: i18n.t('errors:unauthenticated'), tone: 'neutral' });
}
