import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ReturnHome } from '../components/navigation/ReturnHome';
import { useSessionStore } from '../stores/session';

export default function NotFoundRoute(): ReactElement {
  const isSignedIn = useSessionStore(({ status }) => status === 'signedIn');
  return isSignedIn ? <ReturnHome /> : <Redirect href="/welcome" />;
}
