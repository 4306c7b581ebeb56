import { getRecordingPermissionsAsync } from 'expo-audio';
import { mediaDevices } from 'react-native-webrtc';

import { createNativeMediaEngine } from '../nativeMediaEngine';

jest.mock('expo-audio', () => ({ getRecordingPermissionsAsync: jest.fn() }));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() } }));

const stream = { getAudioTracks: () => [{ kind: 'audio' }], release: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(stream as never);
});

it('opens the microphone without the camera', async () => {
  await createNativeMediaEngine().openMicrophone();

  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({ audio: true, video: false });
});

it('releases the native stream when the microphone is closed', async () => {
  const microphone = await createNativeMediaEngine().openMicrophone();

  microphone.close();

  expect(stream.release).toHaveBeenCalledTimes(1);
});

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expected, response) => {
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValue(response as never);

  expect(await createNativeMediaEngine().getMicrophonePermission()).toBe(expected);
});
