import type { Camera } from '../adapters/types';

const SCAN_INTERVAL_MS = 120;

/** Reports the first code and stops, so a code held in view counts once. Returns a stop function. */
export function startQrScan(camera: Camera, onCode: (code: string) => void): () => void {
  let timer = setTimeout(scanFrame, 0);
  let isStopped = false;

  async function scanFrame(): Promise<void> {
    const code = await camera.readQrCode().catch(console.warn);
    if (isStopped) return;
    if (code) onCode(code);
    else timer = setTimeout(scanFrame, SCAN_INTERVAL_MS);
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
