import { useQuery } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNow } from '../../hooks/useNow';
import {
  type GuestArrival,
  guestArrivalsQuery,
  refetchGuestArrivals,
} from '../../queries/guestArrivals';
import { subscribeToEvents } from '../../services/liveEvents';
import { useOpenedMessageStore } from '../../stores/openedMessage';
import { space } from '../../theme';
import { GuestArrivalCard } from './GuestArrivalCard';

interface OldestArrivalProps {
  arrivals: GuestArrival[];
  onClose: (arrivalId: string) => void;
}

/** Renders each second, so it is mounted only while there are arrivals. */
function OldestArrival({ arrivals, onClose }: OldestArrivalProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const nowMs = useNow(millisecondsInSecond);
  const getRemainingSeconds = ({ expiresAtMs }: GuestArrival): number =>
    Math.floor((expiresAtMs - nowMs) / millisecondsInSecond);
  const arrival = arrivals.find((candidate) => getRemainingSeconds(candidate) > 0);
  if (!arrival) return null;

  return (
    <View style={[styles.overlay, { top: insets.top + space.sm }]}>
      <GuestArrivalCard
        key={arrival.id}
        arrival={arrival}
        remainingSeconds={getRemainingSeconds(arrival)}
        onClose={() => onClose(arrival.id)}
      />
    </View>
  );
}

/**
 * Mount it after the signed-in navigator. It is an overlay, because iOS presents no modal above
 * another one, and a form beneath it stays usable.
 */
export function GuestArrivalPrompt(): ReactElement | null {
  const { data = [] } = useQuery(guestArrivalsQuery);
  const [closedIds, setClosedIds] = useState<string[]>([]);

  useEffect(
    () => subscribeToEvents(({ type }) => type === 'guest_arrived' && void refetchGuestArrivals()),
    [],
  );
  // Tapping the notification also brings back a prompt that was dismissed.
  useEffect(
    () =>
      useOpenedMessageStore.subscribe(({ path }) => {
        if (path === '/') void refetchGuestArrivals().then(() => setClosedIds([]));
      }),
    [],
  );

  const arrivals = data.filter(({ id }) => !closedIds.includes(id));
  if (arrivals.length === 0) return null;
  return (
    <OldestArrival arrivals={arrivals} onClose={(id) => setClosedIds((ids) => [...ids, id])} />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: space.md, right: space.md },
});
