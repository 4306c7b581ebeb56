import type { Tones } from './types';

const RINGBACK_INTERVAL_MS = 3_000;

/** Audible feedback for visitors who cannot see the screen. */
export function createTones(): Tones {
  const context = new AudioContext();
  let ringbackTimer: ReturnType<typeof setInterval> | undefined;

  function playNote(frequency: number, delaySeconds: number, durationSeconds: number): void {
    void context.resume();
    const startTime = context.currentTime + delaySeconds;
    const oscillator = new OscillatorNode(context, { frequency });
    const envelope = new GainNode(context, { gain: 0 });
    envelope.gain.setValueAtTime(0, startTime);
    envelope.gain.linearRampToValueAtTime(0.12, startTime + 0.02);
    envelope.gain.exponentialRampToValueAtTime(0.001, startTime + durationSeconds);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + durationSeconds);
  }

  function playRingback(): void {
    playNote(440, 0, 0.6);
    playNote(440, 0.4, 0.9);
  }

  return {
    setRingback: (isPlaying) => {
      if (isPlaying === (ringbackTimer !== undefined)) return;
      clearInterval(ringbackTimer);
      ringbackTimer = isPlaying ? setInterval(playRingback, RINGBACK_INTERVAL_MS) : undefined;
      if (isPlaying) playRingback();
    },
    playChime: () => {
      playNote(659, 0, 0.5);
      playNote(988, 0.15, 0.8);
    },
  };
}
