import type { FakeRelay } from '../stack/fakeSite';
import type { SeedManifest } from '../stack/manifest';
import { getLoopbackUrl } from '../stack/network';
import type { DevOptions } from './options';

export const RELAY_HOLD_MS = 3_000;

export interface Link {
  label: string;
  url: string;
}

export interface Overview {
  links: Link[];
  steps: string[];
  password: string;
  logins: { email: string; description: string; signInUrl: string | null }[];
  properties: { name: string; timezone: string; doors: Door[] }[];
}

interface Door {
  name: string;
  state: 'open' | 'locked' | 'offline';
  pulseCount: number;
  lastPulseTime: number | null;
  panelUrl: string | null;
}

function describeRelay(relay: FakeRelay | undefined): Omit<Door, 'name' | 'panelUrl'> {
  const lastPulseTime = relay?.pulseTimes.at(-1) ?? null;
  const isOpen = lastPulseTime !== null && Date.now() - lastPulseTime < RELAY_HOLD_MS;
  const onlineState = isOpen ? 'open' : 'locked';
  return {
    state: relay?.isReachable ? onlineState : 'offline',
    pulseCount: relay?.pulseTimes.length ?? 0,
    lastPulseTime,
  };
}

/** Returns what the dev page and the terminal show. */
export function createOverview(
  { clients, ports }: DevOptions,
  manifest: SeedManifest,
  relays: ReadonlyMap<string, FakeRelay>,
): Overview {
  const consoleUrl = `${getLoopbackUrl(ports.api)}/console/`;
  const getSignInUrl = (email: string): string | null =>
    clients.includes('preview')
      ? `${getLoopbackUrl(ports.preview)}/invite?${new URLSearchParams({ email })}`
      : null;
  const getPanelUrl = (token: string | null): string | null =>
    clients.includes('panel') && token
      ? `${getLoopbackUrl(ports.panel)}/panel/?token=${token}`
      : null;

  const logins = manifest.logins.map(({ email, description, isManager }) => ({
    email,
    description,
    signInUrl: isManager ? consoleUrl : getSignInUrl(email),
  }));
  const properties = manifest.properties.map(({ name, timezone, entrances }) => ({
    name,
    timezone,
    doors: entrances.map((entrance) => ({
      name: entrance.name,
      panelUrl: getPanelUrl(entrance.panelToken),
      ...describeRelay(relays.get(entrance.id)),
    })),
  }));
  const links = [
    { label: 'App', url: logins[0]?.signInUrl },
    { label: 'Lobby panel', url: properties[0]?.doors[0]?.panelUrl },
    { label: 'Console', url: consoleUrl },
  ].filter((link): link is Link => Boolean(link.url));
  const steps = [
    `Open the app and ask for a code as ${logins[0]?.email}. It appears below.`,
    'Open the lobby panel and call 4B.',
    'Accept the call in the app, tap Unlock and watch the Lobby door below.',
  ];
  return { links, steps, password: manifest.password, logins, properties };
}
