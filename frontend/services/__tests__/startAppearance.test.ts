import { setAppearance } from '../../stores/preferences';
import { installServices } from '../../testing/installServices';
import { startAppearance } from '../startAppearance';

test('the native color scheme follows the appearance setting', () => {
  const setNativeColorScheme = jest.fn();
  installServices({ services: { setNativeColorScheme } });
  const stopAppearance = startAppearance();

  setAppearance('dark');
  setAppearance('system');
  stopAppearance();

  expect(setNativeColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
