import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends the app to the background and back, as a visit to the system settings does. */
export async function returnToForeground(): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  for (const appState of ['background', 'active'] as const) {
    await act(async () => listeners.forEach((listener) => listener(appState)));
  }
}
