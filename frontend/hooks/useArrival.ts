import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useEntrances } from '../queries/entrances';
import { useMemberships } from '../queries/memberships';
import { getServices } from '../services/appServices';
import { listEntranceAccess } from '../services/entranceAccess';
import { type Arrival, findArrival } from '../services/location/findArrival';
import type { Coordinates } from '../services/location/locationProvider';
import { useUnlockStore } from '../stores/unlocks';

function isAnyUnlockShown(): boolean {
  return Object.values(useUnlockStore.getState()).some((status) => status !== 'idle');
}

/** The nearest entrance of any of the user's properties. The position stays in this hook. */
export function useArrival(): Arrival | null {
  const { data: entrances } = useEntrances();
  const { data: memberships } = useMemberships();
  const isFocused = useIsFocused();
  const [position, setPosition] = useState<Coordinates>();

  useEffect(() => {
    if (!isFocused) return;
    // The card keeps its entrance until the result of an unlock has been shown.
    return getServices().location.watchPosition((nextPosition) => {
      if (!isAnyUnlockShown()) setPosition(nextPosition);
    });
  }, [isFocused]);

  return position ? findArrival(listEntranceAccess(entrances, memberships), position) : null;
}
