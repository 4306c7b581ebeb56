import { prepareZXingModule, purgeZXingModule, readBarcodes } from 'zxing-wasm/reader';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import { createCameraSupervisor } from './cameraSupervisor';
import type { Camera } from './types';

const MAX_FRAME_PIXELS = 1280;
const SNAPSHOT_QUALITY = 0.75;

// The decoder's default location is a CDN.
const DECODER_OVERRIDES = { locateFile: () => decoderUrl };

/** The library caches the module, and also a failed download unless it is purged. */
async function loadDecoder(): Promise<void> {
  try {
    await prepareZXingModule({ overrides: DECODER_OVERRIDES, fireImmediately: true });
  } catch (error) {
    purgeZXingModule();
    throw error;
  }
}

export function createCamera(openCamera: () => Promise<MediaStream>): Camera {
  const { store, setEnabled } = createCameraSupervisor(openCamera);
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
  const canvas = document.createElement('canvas');

  // Loaded now, because a later deployment removes this build's assets from the server.
  loadDecoder().catch(console.warn);

  store.subscribe(({ stream }) => {
    video.srcObject = stream;
    // play() rejects when the stream is replaced first; the next stream starts it again.
    if (stream) video.play().catch(() => {});
  });

  function drawFrame(): CanvasRenderingContext2D | null {
    if (video.readyState < video.HAVE_CURRENT_DATA) return null;
    const scale = Math.min(1, MAX_FRAME_PIXELS / Math.max(video.videoWidth, video.videoHeight));
    canvas.width = video.videoWidth * scale;
    canvas.height = video.videoHeight * scale;
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return context;
  }

  return {
    store,
    setEnabled,
    captureSnapshot: async () =>
      drawFrame() &&
      new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', SNAPSHOT_QUALITY)),
    readQrCode: async () => {
      await loadDecoder();
      const frame = drawFrame()?.getImageData(0, 0, canvas.width, canvas.height);
      if (!frame) return null;
      const [barcode] = await readBarcodes(frame, { formats: ['QRCode'], maxNumberOfSymbols: 1 });
      return barcode?.text || null;
    },
  };
}
