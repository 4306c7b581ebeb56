import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useEntrances } from '../queries/entrances';
import { useMemberships } from '../queries/memberships';
import { getServices } from '../services/appServices';
import { listEntranceAccess } from '../services/entranceAccess';
import { type Arrival, findArrival } from '../services/location/findArrival';
import type { Coordinates } from '../services/location/locationProvider';
import { useUnlockStore } from '../stores/unlocks';
import { useIsInForeground } from './useIsInForeground';

function isAnyUnlockShown(): boolean {
  return Object.values(useUnlockStore.getState()).some((status) => status !== 'idle');
}

/** The nearest entrance of any of the user's properties. The position stays in this hook. */
export function useArrival(): Arrival | null {
  const { data: entrances } = useEntrances();
  const { data: memberships } = useMemberships();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [position, setPosition] = useState<Coordinates>();

  useEffect(() => {
    if (!isFocused || !isInForeground) return;
    // The card keeps its entrance until the result of an unlock has been shown.
    const stopWatching = getServices().location.watchPosition((nextPosition) =>
      setPosition((current) => (current && isAnyUnlockShown() ? current : nextPosition)),
    );
    return () => {
      stopWatching();
      // The phone can be anywhere by the time the watch restarts.
      setPosition(undefined);
    };
  }, [isFocused, isInForeground]);

  return position ? findArrival(listEntranceAccess(entrances, memberships), position) : null;
}
