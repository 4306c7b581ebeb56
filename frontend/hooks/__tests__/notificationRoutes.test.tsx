import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { act, renderRouter } from 'expo-router/testing-library';

import CallRoute from '../../app/call';
import { useOpenedMessageStore } from '../../stores/openedMessage';
import { useSessionStore } from '../../stores/session';
import { useOpenedMessageRoute } from '../useOpenedMessageRoute';

jest.unmock('expo-router');

function TabsLayout() {
  useOpenedMessageRoute();
  return <Tabs tabBar={() => null} />;
}

const ROUTES = {
  _layout: () => <Stack />,
  '(tabs)/_layout': TabsLayout,
  '(tabs)/index': () => null,
  '(tabs)/history': () => null,
  'settings/_layout': () => <Stack />,
  'settings/index': () => null,
  call: CallRoute,
};

test.each([
  ['/', '/history?entryId=1', '/history?entryId=1'],
  ['/settings', '/history?entryId=1', '/history?entryId=1'],
  ['/settings', '/', '/'],
  ['/', '/call', '/'],
])('from %s, a notification for %s opens %s in the existing tabs', (from, path, expectedPath) => {
  useSessionStore.setState({ status: 'signedIn' });
  const app = renderRouter(ROUTES);
  act(() => router.navigate(from));

  act(() => useOpenedMessageStore.setState({ path }));

  expect(app.getPathnameWithParams()).toBe(expectedPath);
  expect(router.canDismiss()).toBe(false);
});
