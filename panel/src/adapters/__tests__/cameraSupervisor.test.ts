import { createFakeStream, flushPromises } from '../../testing/createTestPanel';
import { CAMERA_RETRY_DELAY_MS, createCameraSupervisor } from '../cameraSupervisor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('opens the camera again after it failed to open', async () => {
  const { stream } = createFakeStream();
  const openCamera = jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue(stream);
  const { store, setEnabled } = createCameraSupervisor(openCamera);

  setEnabled(true);
  await jest.advanceTimersByTimeAsync(CAMERA_RETRY_DELAY_MS);

  expect(store.getState()).toEqual({ status: 'ready', stream });
});

test('reports a failure when the track ends', async () => {
  const { stream, track } = createFakeStream();
  const { store, setEnabled } = createCameraSupervisor(async () => stream);
  setEnabled(true);
  await flushPromises();

  track.dispatchEvent(new Event('ended'));

  expect(store.getState()).toEqual({ status: 'failed', stream: null });
});

test('stops a stream that opens after the camera was disabled', async () => {
  const { stream, track } = createFakeStream();
  const { setEnabled } = createCameraSupervisor(async () => stream);

  setEnabled(true);
  setEnabled(false);
  await flushPromises();

  expect(track.stop).toHaveBeenCalled();
});
