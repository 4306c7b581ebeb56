/** The part of expo-audio that the ringtone uses. */
export const createAudioPlayer = jest.fn(() => ({
  loop: false,
  play: jest.fn(),
  pause: jest.fn(),
  release: jest.fn(),
}));
