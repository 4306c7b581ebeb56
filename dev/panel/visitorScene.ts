export const SCENE_WIDTH = 480;
export const SCENE_HEIGHT = 640;

type Context = CanvasRenderingContext2D;

const SKIN = '#D9A07A';
const SKIN_SHADOW = '#BF845F';
const HAIR = '#33201F';
const JACKET = '#2F7D78';

function fillPath(context: Context, color: string, path: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function strokePath(context: Context, color: string, lineWidth: number, path: string): void {
  Object.assign(context, { strokeStyle: color, lineWidth, lineCap: 'round' });
  context.stroke(new Path2D(path));
}

function fillEllipse(
  context: Context,
  color: string,
  [x, y, radiusX, radiusY]: [number, number, number, number],
): void {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function renderStreet(): OffscreenCanvas {
  const canvas = new OffscreenCanvas(SCENE_WIDTH, SCENE_HEIGHT);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  const sky = context.createLinearGradient(0, 0, 0, 460);
  sky.addColorStop(0, '#34407A');
  sky.addColorStop(0.55, '#A8739A');
  sky.addColorStop(1, '#F7B980');
  context.fillStyle = sky;
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  context.filter = 'blur(4px)';
  for (const [index, top] of [150, 270, 330, 250, 110].entries()) {
    const left = index * 100 - 10;
    context.fillStyle = index % 2 ? '#4A4068' : '#38345A';
    context.fillRect(left, top, 100, SCENE_HEIGHT);
    context.fillStyle = '#FFD596';
    for (let windowIndex = 0; windowIndex < 14; windowIndex++) {
      if ((windowIndex * 7 + index * 3) % 5 > 1) continue;
      const row = Math.floor(windowIndex / 2);
      context.fillRect(left + 22 + (windowIndex % 2) * 38, top + 24 + row * 46, 18, 24);
    }
  }
  context.fillStyle = '#25233B';
  context.fillRect(-10, 500, SCENE_WIDTH + 20, 160);
  return canvas;
}

function drawBody(context: Context): void {
  fillPath(
    context,
    JACKET,
    'M-190 330 C-185 180 -140 150 -48 125 L48 125 C140 150 185 180 190 330Z',
  );
  fillPath(context, '#F3EDE2', 'M-50 122 L50 122 L34 330 L-34 330Z');
  fillPath(context, SKIN_SHADOW, 'M-32 60 L32 60 L36 128 Q0 168 -36 128Z');
  fillPath(
    context,
    '#256561',
    'M-42 112 L-84 146 L-40 214 L-30 170Z M42 112 L84 146 L40 214 L30 170Z',
  );
}

function drawHead(context: Context, seconds: number): void {
  const isBlinking = seconds % 3.7 < 0.13;
  const gaze = Math.sin(seconds * 0.7) * 4;
  for (const side of [-1, 1]) fillEllipse(context, SKIN_SHADOW, [side * 76, 6, 12, 18]);
  fillEllipse(context, SKIN, [0, 0, 76, 94]);
  fillPath(
    context,
    HAIR,
    'M-80 4 C-104 -92 -40 -118 4 -114 C70 -116 100 -70 80 4 C72 -28 52 -46 34 -62 C2 -38 -56 -46 -80 4Z',
  );
  context.translate(gaze, 0);
  for (const side of [-1, 1]) {
    fillEllipse(context, HAIR, [side * 29, 2, 7, isBlinking ? 1 : 8]);
    fillEllipse(context, '#E58A7655', [side * 45, 34, 15, 10]);
  }
  strokePath(context, HAIR, 4, 'M-43 -17 Q-30 -26 -17 -20 M43 -17 Q30 -26 17 -20');
  strokePath(context, SKIN_SHADOW, 4, 'M-8 29 Q0 36 8 29');
  const smileDepth = 76 + Math.sin(seconds * 1.3) * 4;
  fillPath(context, '#FFFFFF', `M-26 49 Q0 55 26 49 Q0 ${smileDepth + 6} -26 49Z`);
}

/** Returns a function that draws a visitor on an evening street at the given time. */
export function createSceneRenderer(context: Context): (seconds: number) => void {
  const street = renderStreet();
  return (seconds) => {
    context.drawImage(street, 0, 0);
    context.save();
    context.translate(
      SCENE_WIDTH / 2 + Math.sin(seconds * 0.6) * 9,
      320 + Math.sin(seconds * 1.6) * 2,
    );
    fillEllipse(context, HAIR, [0, 6, 100, 116]);
    drawBody(context);
    context.rotate(Math.sin(seconds * 0.8) * 0.045);
    drawHead(context, seconds);
    context.restore();
  };
}
