import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';

import type { FakePushScript } from '../../dev/fakes/fakePushGateway';
import type { Mailbox } from './mailbox';
import type { Session } from './server';

export const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
  colorScheme: 'dark',
  reducedMotion: 'reduce',
  permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
};

export interface LaunchOptions {
  /** Default: notifications granted, and no push tokens. */
  push?: FakePushScript;
  microphonePermission?: 'granted' | 'denied' | 'undetermined';
  /** Runs before the app loads, for example to add an init script or a route. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** The app's browser preview, in a browser context of its own. */
export class Phone {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches visible text only, because the tabs that were left stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Returns the sorted texts that are on screen, without icon glyphs. */
  async listVisibleLabels(): Promise<string[]> {
    const lines = (await this.page.locator('body').innerText()).split('\n');
    return lines.filter((line) => /\p{L}/u.test(line)).sort();
  }

  /** Launches the app, and resolves once a call would ring it. */
  launchAndRegister(session: Session, options?: LaunchOptions): Promise<void> {
    return this.waitForRegistration(() => this.launch(session, options));
  }

  /** Cold-starts the app with a stored session. */
  async launch(session: Session, options: LaunchOptions = {}): Promise<void> {
    const { push, microphonePermission = 'granted' } = options;
    await this.page.addInitScript(
      (launchState) => {
        Object.assign(globalThis, launchState.globals);
        // A reload must keep what the app has stored since, a sign-out included.
        if (localStorage.getItem('lintel.preferences')) return;
        localStorage.setItem('lintel.session', JSON.stringify(launchState.session));
        localStorage.setItem('lintel.preferences', '{"state":{"isOnboarded":true},"version":0}');
      },
      {
        session,
        globals: {
          lintelFakePush: { notificationPermission: 'granted', ...push },
          lintelFakeMedia: { microphonePermission },
        },
      },
    );
    await options.prepare?.(this.page);
    await this.page.goto('/');
  }

  /** Signs in through the Welcome screen. */
  async signInByCode(email: string, mailbox: Mailbox): Promise<void> {
    await this.page.goto('/');
    await this.page.getByRole('textbox').fill(email);
    await this.submitMailedCode(email, mailbox);
  }

  /** Continues from the Welcome screen with `email` filled in. */
  async submitMailedCode(email: string, mailbox: Mailbox): Promise<void> {
    await this.getButton('Send me a code').click();
    const code = await mailbox.waitForSignInCode(email);
    await this.waitForRegistration(() => this.page.getByLabel('6-digit code').fill(code));
  }

  async grantPermissions(): Promise<void> {
    await expect(this.getText('Never miss the door')).toBeVisible();
    await this.getButton('Continue').click();
  }

  /** Disables the network. The app's own files still load, as an installed app's would. */
  async enableAirplaneMode(): Promise<void> {
    const context = this.page.context();
    await context.route(`${new URL(this.page.url()).origin}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    // Chromium treats a fulfilled page as a public site, which must ask to reach loopback.
    await context.grantPermissions(['local-network-access']);
    await context.setOffline(true);
  }

  async disableAirplaneMode(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  private async waitForRegistration(triggerAction: () => Promise<unknown>): Promise<void> {
    const responses = ['/api/v1/devices', '/api/v1/events'].map((path) =>
      this.page.waitForResponse((response) => response.url().endsWith(path) && response.ok(), {
        timeout: 30_000,
      }),
    );
    await Promise.all([...responses, triggerAction()]);
  }
}
