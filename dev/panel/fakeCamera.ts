import { createSceneRenderer, SCENE_HEIGHT, SCENE_WIDTH } from './visitorScene';

const IMAGE_SIZE = 320;
const IMAGE_MARGIN = 24;

export interface FakeCamera {
  openStream: () => Promise<MediaStream>;
  /** Holds the image in view until `hideImage`. The URL must be same-origin, data: or blob:. */
  showImage: (url: string) => Promise<void>;
  hideImage: () => void;
}

export function createFakeCamera(): FakeCamera {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: SCENE_WIDTH, height: SCENE_HEIGHT });
  const context = canvas.getContext('2d', { alpha: false }) as CanvasRenderingContext2D;
  const drawScene = createSceneRenderer(context);
  let heldImage: HTMLImageElement | null = null;
  let frameTimer: Worker | undefined;

  function drawFrame(): void {
    const seconds = performance.now() / 1000;
    drawScene(seconds);
    if (!heldImage) return;
    const scale = IMAGE_SIZE / Math.max(heldImage.width, heldImage.height);
    const [width, height] = [heldImage.width * scale, heldImage.height * scale];
    context.save();
    context.translate(SCENE_WIDTH / 2, SCENE_HEIGHT / 2);
    context.rotate(Math.sin(seconds) * 0.04);
    context.fillStyle = 'white';
    const cardSize = IMAGE_SIZE + 2 * IMAGE_MARGIN;
    context.fillRect(-cardSize / 2, -cardSize / 2, cardSize, cardSize);
    context.drawImage(heldImage, -width / 2, -height / 2, width, height);
    context.restore();
  }

  return {
    openStream: async () => {
      frameTimer ??= new Worker(new URL('./frameTimer.ts', import.meta.url), { type: 'module' });
      frameTimer.onmessage = drawFrame;
      drawFrame();
      return canvas.captureStream();
    },
    showImage: async (url) => {
      const image = new Image();
      image.src = url;
      await image.decode();
      heldImage = image;
    },
    hideImage: () => {
      heldImage = null;
    },
  };
}
