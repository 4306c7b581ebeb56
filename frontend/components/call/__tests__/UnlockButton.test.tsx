import { fireEvent, screen } from '@testing-library/react-native';

import { CALL_ID } from '../../../services/call/testing/callFixtures';
import { advanceTime } from '../../../services/call/testing/callHarness';
import { createPendingResponse } from '../../../testing/stubServer';
import { pressControl, renderActiveCall, renderPresenter } from '../testing/renderCall';

jest.mock('expo-audio', () => require('../../../services/call/testing/stubAudio'));

const UNLOCK_ROUTE = `POST /api/v1/calls/${CALL_ID}/unlock`;
const OPENED = { result: 'ok', messageKey: null };

describe('Unlock', () => {
  it('sends nothing on a tap on "Opened"', async () => {
    const harness = await renderActiveCall();
    harness.routes[UNLOCK_ROUTE] = OPENED;

    await pressControl('Unlock');
    await pressControl('Opened');

    expect(harness.countRequests(UNLOCK_ROUTE)).toBe(1);
  });

  it('sends one request for two taps before a render', async () => {
    const harness = await renderActiveCall();
    harness.routes[UNLOCK_ROUTE] = OPENED;

    fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
    await pressControl('Unlock');

    expect(harness.countRequests(UNLOCK_ROUTE)).toBe(1);
  });

  it('says when the entrance did not respond', async () => {
    const harness = await renderActiveCall();
    harness.routes[UNLOCK_ROUTE] = { result: 'timeout', messageKey: 'entrance_timeout' };

    await pressControl('Unlock');

    expect(screen.getByText(/Entrance didn.t respond/)).toBeOnTheScreen();
  });

  it('says that the entrance did not respond when the request times out', async () => {
    const harness = await renderActiveCall();
    harness.routes[UNLOCK_ROUTE] = createPendingResponse;

    await pressControl('Unlock');
    await advanceTime(15_000);

    expect(screen.getByText(/Entrance didn.t respond/)).toBeOnTheScreen();
  });

  it('works after media has failed', async () => {
    const harness = await renderPresenter();
    harness.routes[UNLOCK_ROUTE] = OPENED;
    await harness.answer();
    await advanceTime(6_000);
    expect(screen.getByText(/Video and sound couldn't connect/)).toBeOnTheScreen();

    await pressControl('Unlock');

    expect(screen.getByRole('button', { name: 'Opened' })).toBeOnTheScreen();
  });

  it('is replaced by the reason outside the grant', async () => {
    await renderActiveCall({ canUnlock: false });

    expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
    expect(screen.getByText("You don't have access to open this entrance.")).toBeOnTheScreen();
  });
});
