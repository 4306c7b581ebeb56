import { APP_SCREENS, APP_STATES } from './app';
import { CALL_SCREENS, CALL_STATES } from './calls';
import { CONSOLE_SCREENS } from './console';
import { MAIL_SCREENS, PAGE_SCREENS } from './pages';
import { PANEL_SCREENS, PANEL_STATES } from './panel';

/** One screen for each layout. A state repeats one of these layouts with other content. */
export const DISTINCT_SCREENS = [
  ...APP_SCREENS,
  ...CALL_SCREENS,
  ...PANEL_SCREENS,
  ...PAGE_SCREENS,
];

export const ALL_SCREENS = [
  ...DISTINCT_SCREENS,
  ...APP_STATES,
  ...CALL_STATES,
  ...PANEL_STATES,
  ...MAIL_SCREENS,
  ...CONSOLE_SCREENS,
];
