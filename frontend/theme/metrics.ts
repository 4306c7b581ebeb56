import { tokens } from '@lintel/design';

export const { space, radius } = tokens;

export const SCREEN_GUTTER = space.xl;
export const TOUCH_TARGET = 44;
export const LARGE_CONTROL_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 68;

export const motion = { pressScale: 0.985, pressMs: 90, transitionMs: 220 };
