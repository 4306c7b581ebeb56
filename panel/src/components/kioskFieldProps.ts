/** Suppresses the system keyboard and keeps one visitor's text from the next visitor. */
export const KIOSK_FIELD_PROPS = {
  inputMode: 'none',
  autoComplete: 'off',
  spellCheck: false,
  autoFocus: true,
} as const;
