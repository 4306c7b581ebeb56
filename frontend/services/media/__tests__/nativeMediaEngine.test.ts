import { mediaDevices } from 'react-native-webrtc';

import { createNativeMediaEngine } from '../nativeMediaEngine';

jest.mock('expo-audio', () => ({ getRecordingPermissionsAsync: () => mockGetPermission() }));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn(async () => mockStream) },
}));

const mockGetPermission = jest.fn<Promise<{ granted: boolean; canAskAgain: boolean }>, []>();
const mockStream = { getAudioTracks: () => [{ kind: 'audio' }], release: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
});

it('opens the microphone without the camera', async () => {
  await createNativeMediaEngine().openMicrophone();

  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({ audio: true, video: false });
});

it('releases the native stream when the microphone is closed', async () => {
  const microphone = await createNativeMediaEngine().openMicrophone();

  microphone.close();

  expect(mockStream.release).toHaveBeenCalledTimes(1);
});

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expected, response) => {
  mockGetPermission.mockResolvedValue(response);

  expect(await createNativeMediaEngine().getMicrophonePermission()).toBe(expected);
});
