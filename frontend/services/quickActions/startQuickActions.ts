import { i18n } from '../../locales';
import { entrancesQuery } from '../../queries/entrances';
import { membershipsQuery } from '../../queries/memberships';
import { queryClient } from '../../queries/queryClient';
import { rotateQuickActionNonce, useEntranceUsageStore } from '../../stores/entranceUsage';
import { selectMembership } from '../../stores/preferences';
import { waitForSession } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { getServices } from '../appServices';
import { type EntranceAccess, listEntranceAccess } from '../entranceAccess';
import { reportFailure } from '../feedback';
import { openEntrance } from '../openEntrance';
import type { QuickAction, QuickActionSelection } from './quickActions';

const MAX_ACTION_COUNT = 4;
// An unreadable token store delays the session without limit, and an unlock is never queued.
const MAX_SELECTION_AGE_MS = 5000;

function listAccessibleEntrances(): EntranceAccess[] {
  return listEntranceAccess(
    queryClient.getQueryData(entrancesQuery.queryKey),
    queryClient.getQueryData(membershipsQuery.queryKey),
  );
}

function buildActions(): QuickAction[] {
  const { openCounts, quickActionNonce } = useEntranceUsageStore.getState();
  const getOpenCount = ({ entrance }: EntranceAccess): number => openCounts[entrance.id] ?? 0;
  return listAccessibleEntrances()
    .sort((first, second) => getOpenCount(second) - getOpenCount(first))
    .slice(0, MAX_ACTION_COUNT)
    .map(({ entrance, membership }) => ({
      entranceId: entrance.id,
      title: i18n.t('home:openEntrance', { name: entrance.name }),
      subtitle: membership.property.name,
      nonce: quickActionNonce,
    }));
}

/**
 * On Android any app can send a shortcut's intent, and the system repeats the launch intent when
 * the app is restored from Recents. The single-use nonce keeps both from opening a door.
 */
async function handleSelection({ entranceId, nonce }: QuickActionSelection): Promise<void> {
  const selectedAtMs = Date.now();
  if (!(await waitForSession())) return;
  if (nonce !== useEntranceUsageStore.getState().quickActionNonce) return;
  rotateQuickActionNonce();
  if (Date.now() - selectedAtMs > MAX_SELECTION_AGE_MS) return;

  const access = listAccessibleEntrances().find(({ entrance }) => entrance.id === entranceId);
  if (!access) return reportFailure('not_granted');
  selectMembership(access.membership.id);
  if (await openEntrance(access)) {
    const message = i18n.t('home:entranceOpened', { name: access.entrance.name });
    showToast({ message, tone: 'success' });
  }
}

/** Keeps the most used entrances on the app icon. Returns the function that stops it. */
export function startQuickActions(): () => void {
  const { quickActions } = getServices();
  let publishedJson: string | undefined;

  async function publishActions(): Promise<void> {
    const actions = (await waitForSession()) ? buildActions() : [];
    const json = JSON.stringify(actions);
    if (json === publishedJson) return;
    publishedJson = json;
    await quickActions.setItems(actions);
  }

  const handleChange = (): void => {
    publishActions().catch((error: unknown) => console.warn('Quick action update failed', error));
  };

  i18n.on('languageChanged', handleChange);
  const unsubscribers = [
    () => i18n.off('languageChanged', handleChange),
    useEntranceUsageStore.subscribe(handleChange),
    queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && handleChange()),
    quickActions.onSelect((selection) => void handleSelection(selection)),
  ];
  handleChange();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
