import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { BackHandler, Platform } from 'react-native';

import {
  buildIncomingCall,
  buildWonCall,
  CALL_ID,
  SECOND_CALL_ID,
} from '../../../services/call/testing/callFixtures';
import { advanceTime } from '../../../services/call/testing/callHarness';
import { buildErrorResponse } from '../../../testing/fixtures';
import { DOUBLE_TAP_DELAY_MS } from '../../ui/TapGuard';
import { pressControl, renderActiveCall, renderPresenter } from '../testing/renderCall';

jest.mock('expo-audio', () => require('../../../services/call/testing/stubAudio'));

const CALL_PATH = `/api/v1/calls/${CALL_ID}`;
const REPLY_ROUTE = `POST ${CALL_PATH}/replies`;

describe('the incoming screen', () => {
  it('names the entrance, the property and the unit', async () => {
    const harness = await renderPresenter();

    await harness.emitRingEvent();

    expect(screen.getByRole('heading', { name: 'Lobby door' })).toBeOnTheScreen();
    expect(screen.getByText('Cedar Court · Unit 4B')).toBeOnTheScreen();
  });

  it('shows the snapshot once it is uploaded', async () => {
    jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
    const harness = await renderPresenter();
    await harness.emitRingEvent();

    await harness.emitEvent({
      type: 'snapshot_uploaded',
      callId: CALL_ID,
      snapshotUrl: 'https://a/b',
    });
    await advanceTime(100);

    expect(screen.getByLabelText('Picture of the visitor')).toBeOnTheScreen();
  });

  it('closes on Decline and tells the server', async () => {
    const harness = await renderPresenter();
    await harness.emitRingEvent();

    await advanceTime(DOUBLE_TAP_DELAY_MS);
    await pressControl('Decline');

    expect(screen.queryByTestId('call-screen')).toBeNull();
    expect(harness.countRequests(`POST ${CALL_PATH}/decline`)).toBe(1);
  });

  it('stays open on Android back', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const harness = await renderPresenter();
    await harness.emitRingEvent();

    const backEvent = { type: 'hardwareBackPress', timeStamp: 0 };
    const isHandled = await act(async () => addEventListener.mock.calls[0]?.[1](backEvent));

    platform.restore();
    expect(isHandled).toBe(true);
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('confirms a test ring', async () => {
    const harness = await renderPresenter();
    await harness.runAction(() => harness.gateway.emitRing(buildIncomingCall({ isTest: true })));

    await advanceTime(DOUBLE_TAP_DELAY_MS);
    await pressControl('Accept');

    expect(screen.getByText('Your phone rings')).toBeOnTheScreen();
  });
});

describe('the in-call screen', () => {
  it('keeps the video view from the ring, and does not re-render it as the timer runs', async () => {
    const harness = await renderPresenter();
    await harness.emitRingEvent();
    await harness.connectMedia();
    const videoView = screen.getByTestId('remote-video', { includeHiddenElements: true });
    await advanceTime(DOUBLE_TAP_DELAY_MS);
    await pressControl('Accept');
    harness.engine.VideoView.mockClear();

    for (let second = 0; second < 3; second += 1) await advanceTime(1_000);

    expect(screen.getByText('0:03')).toBeOnTheScreen();
    expect(screen.getByTestId('remote-video')).toBe(videoView);
    expect(harness.engine.VideoView).not.toHaveBeenCalled();
  });

  it('does not hang up on the second tap of a double tap on Accept', async () => {
    const harness = await renderPresenter();
    await harness.answer();

    await pressControl('End');

    expect(harness.countRequests(`POST ${CALL_PATH}/end`)).toBe(0);
  });

  it('mutes the microphone and says so', async () => {
    const harness = await renderActiveCall();

    await pressControl('Mute', 'switch');

    expect(harness.engine.latestConnection.sentTrack?.enabled).toBe(false);
    expect(screen.getByText("You're muted")).toBeOnTheScreen();
  });

  it('starts on the speaker and switches to the earpiece', async () => {
    const harness = await renderActiveCall();
    const setSpeakerEnabled = jest.spyOn(harness.gateway.callUi, 'setSpeakerEnabled');

    await pressControl('Speaker', 'switch');

    expect(setSpeakerEnabled).toHaveBeenCalledWith(false);
  });

  it('warns in the last minute', async () => {
    await renderActiveCall({ remainingMs: 59_000 });

    expect(screen.getByText('This call ends in 0:59')).toBeOnTheScreen();
  });

  it('leaves view-only mode when the microphone is turned on', async () => {
    const harness = await renderPresenter();
    harness.engine.permission = 'undetermined';
    await harness.answer();
    await harness.connectMedia();
    expect(screen.getByText("They can't hear you")).toBeOnTheScreen();

    await pressControl('Turn on');

    expect(screen.getByText('They can hear you, not see you')).toBeOnTheScreen();
  });

  it('does not accept a waiting call on the second tap of a double tap on End', async () => {
    const harness = await renderActiveCall();
    await harness.emitRingEvent({ id: SECOND_CALL_ID });
    fireEvent.press(screen.getByRole('button', { name: 'End' }));
    await advanceTime(100);

    await pressControl('Accept');

    expect(harness.countRequests(`POST /api/v1/calls/${SECOND_CALL_ID}/accept`)).toBe(0);
  });

  it('switches to a waiting call', async () => {
    const harness = await renderActiveCall();
    harness.routes[`POST /api/v1/calls/${SECOND_CALL_ID}/accept`] = buildWonCall({
      id: SECOND_CALL_ID,
    });
    await harness.emitRingEvent({ id: SECOND_CALL_ID, entranceName: 'Main gate' });

    await pressControl('End and accept');

    expect(screen.getByRole('heading', { name: 'Main gate' })).toBeOnTheScreen();
  });
});

describe('the reply sheet', () => {
  it('sends a preset while the call keeps ringing', async () => {
    const harness = await renderPresenter();
    await harness.emitRingEvent();
    await pressControl('Reply without speaking');

    await pressControl('On my way');

    expect(harness.getRequestBodies(REPLY_ROUTE)).toEqual([{ preset: 'on_my_way' }]);
    expect(screen.getByText('Shown to the visitor: “On my way”')).toBeOnTheScreen();
  });

  it('sends trimmed text during the call', async () => {
    const harness = await renderActiveCall();
    await pressControl('Reply');
    fireEvent.changeText(screen.getByLabelText('Or write your own'), '  Third floor ');

    await pressControl('Send');

    expect(harness.getRequestBodies(REPLY_ROUTE)).toEqual([{ text: 'Third floor' }]);
  });

  it('keeps the text when sending fails', async () => {
    const harness = await renderActiveCall();
    harness.routes[REPLY_ROUTE] = () => buildErrorResponse(503, 'service_unavailable');
    await pressControl('Reply');
    fireEvent.changeText(screen.getByLabelText('Or write your own'), 'Third floor');

    await pressControl('Send');

    expect(screen.getByDisplayValue('Third floor')).toBeOnTheScreen();
    expect(screen.queryByText(/Shown to the visitor/)).toBeNull();
  });
});

describe('the ending screen', () => {
  it.each([
    ['answered_elsewhere', 'Answered by another member'],
    ['missed', 'Missed call'],
    ['visitor_left', 'The visitor left'],
  ] as const)('shows %s as "%s"', async (reason, title) => {
    const harness = await renderPresenter();
    await harness.emitRingEvent();

    await harness.emitEvent({ type: 'call_cancelled', callId: CALL_ID, reason });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('closes by itself', async () => {
    const harness = await renderPresenter();
    await harness.emitRingEvent();
    await harness.emitEvent({ type: 'call_cancelled', callId: CALL_ID, reason: 'missed' });

    await advanceTime(6_000);

    expect(screen.queryByTestId('call-screen')).toBeNull();
  });
});
