import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Sheet } from '../../components/ui';
import { useOpenedMessageStore } from '../../stores/openedMessage';
import { renderScreen } from '../../testing/renderScreen';
import { router } from '../../testing/stubRouter';
import { useOpenedMessageRoute } from '../useOpenedMessageRoute';

const HISTORY_PATH = '/history?entryId=entry-1';

function Navigator({ isSheetOpen = false, isDismissible = true }) {
  const [isVisible, setIsVisible] = useState(isSheetOpen);
  useOpenedMessageRoute();
  return (
    <Sheet isVisible={isVisible} title="Invite" onClose={() => setIsVisible(!isDismissible)}>
      {null}
    </Sheet>
  );
}

const tapNotification = (path: string) => act(async () => useOpenedMessageStore.setState({ path }));

beforeEach(() => {
  useOpenedMessageStore.setState({ path: null });
  router.canDismiss.mockReturnValue(false);
});

test('closes an open sheet and then opens the route', async () => {
  await renderScreen(<Navigator isSheetOpen />);

  await tapNotification(HISTORY_PATH);

  expect(screen.queryByText('Invite')).toBeNull();
  expect(router.navigate.mock.calls).toEqual([[HISTORY_PATH]]);
});

test('opens no route while a modal is still presented', async () => {
  await renderScreen(<Navigator isSheetOpen isDismissible={false} />);

  await tapNotification(HISTORY_PATH);

  expect(router.navigate).not.toHaveBeenCalled();
});

test.each([
  ['/', 'dismissTo'],
  [HISTORY_PATH, 'dismissTo'],
  ['/passes/pass-1', 'navigate'],
] as const)('from a screen above the tabs, opens %s with %s', async (path, method) => {
  router.canDismiss.mockReturnValue(true);
  await renderScreen(<Navigator />);

  await tapNotification(path);

  expect(router[method].mock.calls).toEqual([[path]]);
});
