import { tokens } from '@lintel/design';

import { themes } from '../themes';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised'] as const;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'success',
  'warning',
  'danger',
] as const;

function parseChannels(hexColor: string): number[] {
  return hexColor.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);
}

function blendOver(translucentColor: string, baseColor: string): number[] {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3]!;
  return parseChannels(baseColor).map(
    (base, index) => channels[index]! * alpha + base * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function expectReadable(textColor: string, background: number[]) {
  const luminances = [getLuminance(parseChannels(textColor)), getLuminance(background)];
  const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
}

describe.each(Object.values(themes))('$scheme theme', ({ colors, tones }) => {
  describe.each(SURFACES)('on %s', (surface) => {
    test.each(TEXT_COLORS)('%s is readable', (textColor) => {
      expectReadable(colors[textColor], parseChannels(colors[surface]));
    });
  });

  describe.each(['background', 'surface'] as const)('over %s', (surface) => {
    test.each(Object.entries(tones))('%s is readable on its tint', (_name, tone) => {
      expectReadable(tone.foreground, blendOver(tone.background, colors[surface]));
    });
  });

  test.each([colors.accent, tokens.call.accept, tokens.call.decline])(
    'onAccent is readable on %s',
    (fill) => expectReadable(colors.onAccent, parseChannels(fill)),
  );
});
