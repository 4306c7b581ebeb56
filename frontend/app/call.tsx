import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** The target of call notifications. `CallPresenter` shows the call over whichever route is open. */
export default function CallRoute(): ReactElement {
  return <Redirect href="/" />;
}
