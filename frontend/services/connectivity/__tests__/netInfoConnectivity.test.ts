import NetInfo from '@react-native-community/netinfo';

import { returnToForeground } from '../../../testing/appState';
import { createNetInfoConnectivity } from '../netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

test('reads the network state again when the app returns to the foreground', async () => {
  createNetInfoConnectivity();

  await returnToForeground();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
