import type { Screen, Step } from '../screen';

export interface PhoneState {
  isOnboarded?: boolean;
  permission?: 'granted' | 'denied' | 'undetermined';
  position?: { latitude: number; longitude: number };
}

/** `url` selects a route, and with `?fake=` a scenario of the fake server. */
export function defineAppScreen(
  name: string,
  url: string,
  steps: Step[],
  { isOnboarded = true, permission = 'granted', position }: PhoneState = {},
): Screen {
  return {
    surface: 'app',
    name,
    steps,
    async open({ createPhone }) {
      const { page } = await createPhone();
      if (position) {
        await page.context().grantPermissions(['geolocation']);
        await page.context().setGeolocation(position);
      }
      await page.addInitScript(
        ({ preferences, globals }) => {
          localStorage.setItem('lintel.preferences', JSON.stringify(preferences));
          Object.assign(globalThis, globals);
        },
        {
          preferences: { state: { isOnboarded }, version: 0 },
          globals: {
            lintelFakePush: { notificationPermission: permission },
            lintelFakeMedia: { microphonePermission: permission },
          },
        },
      );
      await page.goto(url);
      return page;
    },
  };
}
