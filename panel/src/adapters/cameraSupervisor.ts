import { createStore } from 'zustand/vanilla';

import { stopStream } from './mediaStreams';
import type { Camera, CameraState } from './types';

export const CAMERA_RETRY_DELAY_MS = 5_000;

/** Keeps the camera open between calls, because opening one takes longer than connecting. */
export function createCameraSupervisor(
  openCamera: () => Promise<MediaStream>,
): Pick<Camera, 'store' | 'setEnabled'> {
  const store = createStore<CameraState>(() => ({ status: 'off', stream: null }));
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let generation = 0;

  function handleFailure(): void {
    store.setState({ status: 'failed', stream: null });
    retryTimer = setTimeout(startCamera, CAMERA_RETRY_DELAY_MS);
  }

  async function startCamera(): Promise<void> {
    const startGeneration = generation;
    try {
      const stream = await openCamera();
      if (startGeneration !== generation) return stopStream(stream);
      stream.getTracks()[0]?.addEventListener('ended', handleFailure);
      store.setState({ status: 'ready', stream });
    } catch {
      if (startGeneration === generation) handleFailure();
    }
  }

  function setEnabled(isEnabled: boolean): void {
    const { status, stream } = store.getState();
    if (isEnabled === (status !== 'off')) return;
    generation++;
    clearTimeout(retryTimer);
    stopStream(stream);
    store.setState({ status: isEnabled ? 'starting' : 'off', stream: null });
    if (isEnabled) void startCamera();
  }

  return { store, setEnabled };
}
