import { createBrowserAdapters } from './adapters/browserAdapters';
import { mountPanel } from './mountPanel';

mountPanel(
  createBrowserAdapters({
    openCamera: () =>
      navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'user', width: 1280, height: 720 },
      }),
    openMicrophone: () =>
      navigator.mediaDevices.getUserMedia({
        audio: { echoCancellation: true, noiseSuppression: true, autoGainControl: true },
      }),
  }),
);
