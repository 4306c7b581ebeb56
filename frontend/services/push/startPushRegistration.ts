import { getLanguage, i18n } from '../../locales';
import { useOpenedMessageStore } from '../../stores/openedMessage';
import { useSessionStore, waitForSession } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { getServices } from '../appServices';
import { subscribeToEvents } from '../liveEvents';
import type { PushMessage, PushTokens, Unsubscribe } from './pushGateway';

// The open app already shows these as the incoming call and the guest arrival prompt.
const KINDS_WITH_OWN_UI = ['someone_at_door', 'guest_arrived'];

function showForegroundMessage({ kind, title, body, isSilent }: PushMessage): void {
  if (isSilent || KINDS_WITH_OWN_UI.includes(kind)) return;
  showToast({ message: [title, body].filter(Boolean).join(' · '), tone: 'neutral' });
}

async function openMessage({ path }: PushMessage): Promise<void> {
  if (await waitForSession()) useOpenedMessageStore.setState({ path });
}

/** Keeps the server's Device row in step with the session, the tokens and the language. */
export function startPushRegistration(): Unsubscribe {
  const { pushGateway } = getServices();
  let tokens: PushTokens | null = null;
  let registeredKey: string | null = null;
  let lastRequest = Promise.resolve();

  async function registerIfChanged(): Promise<void> {
    const { session } = useSessionStore.getState();
    if (!session || !tokens) return;
    const key = JSON.stringify([session.token, tokens, getLanguage()]);
    if (key === registeredKey) return;
    // The server may apply a request whose response is lost.
    registeredKey = null;
    await pushGateway.register(tokens.deviceToken, tokens.voipToken);
    registeredKey = key;
  }

  // Requests run in sequence, so an older token never overwrites a newer one.
  function scheduleRegistration(): void {
    lastRequest = lastRequest
      .then(registerIfChanged)
      .catch((error: unknown) => console.warn('Device registration failed', error));
  }

  i18n.on('languageChanged', scheduleRegistration);
  const subscriptions = [
    () => i18n.off('languageChanged', scheduleRegistration),
    useSessionStore.subscribe(scheduleRegistration),
    pushGateway.onTokensChange((currentTokens) => {
      tokens = currentTokens;
      scheduleRegistration();
    }),
    // Any event proves that the server is reachable, so a failed registration is retried on it.
    subscribeToEvents(scheduleRegistration),
    pushGateway.onMessage(showForegroundMessage),
    pushGateway.onMessageOpened((message) => void openMessage(message)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
