import { screen, waitFor } from '@testing-library/react-native';

/** Resolves once the screen's only `TapGuard` accepts touches. */
export async function waitForTapGuard(): Promise<void> {
  await waitFor(() =>
    expect(screen.getByTestId('tap-guard')).not.toHaveStyle({ pointerEvents: 'none' }),
  );
}
