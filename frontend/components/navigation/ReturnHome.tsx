import { router, useFocusEffect } from 'expo-router';

/** Pops back to Home. A `Redirect` would stack a second copy of the tabs on the first. */
export function ReturnHome(): null {
  useFocusEffect(returnHome);
  return null;
}

function returnHome(): void {
  router.dismissTo('/');
}
