import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { expect, test as base } from '../../e2e/support/fixtures';
import type { Panel } from '../../e2e/support/panel';
import type { LaunchOptions, Phone } from '../../e2e/support/phone';
import type { Entrance, Site, SiteOptions } from '../../e2e/support/site';
import type { Surface } from './variants';

export interface ScreenFixtures {
  createContext(options: BrowserContextOptions): Promise<BrowserContext>;
  createSite(options?: SiteOptions): Promise<Site>;
  createPhone(): Promise<Phone>;
  openPhone(account: { email: string }, options?: LaunchOptions): Promise<Phone>;
  openPanel(entrance?: Entrance): Promise<Panel>;
}

/** A string or pattern presses the control with that name. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export interface Screen {
  surface: Surface;
  name: string;
  open(fixtures: ScreenFixtures): Promise<Page>;
  steps: Step[];
}

export const test = base.extend<{ openScreen(screen: Screen): Promise<Page> }>({
  openScreen: ({ createContext, createSite, createPhone, openPhone, openPanel }, provide) =>
    provide(async ({ open, steps }) => {
      const page = await open({ createContext, createSite, createPhone, openPhone, openPanel });
      for (const step of steps) {
        await (typeof step === 'function' ? step(page) : pressControl(page, step));
      }
      return page;
    }),
});

export async function pressControl(page: Page, name: string | RegExp): Promise<void> {
  const options = { name, exact: true };
  const control = page
    .getByRole('button', options)
    .or(page.getByRole('link', options))
    .or(page.getByRole('radio', options));
  await control.first().click();
}

export function waitForText(text: string | RegExp): Step {
  return (page) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export function fillField(label: string, value: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(value);
}

/** Keeps a toast or a result on screen: no later timeout of a second or more fires. */
export const suspendTimeouts: Step = (page) =>
  page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs < 1_000 ? setTimeout(handler, delayMs, ...args) : 0,
    });
  });
