import { test as base, type BrowserContext, type BrowserContextOptions } from '@playwright/test';

import { ServiceGroup } from '../../dev/stack/serviceGroup';
import { URLS } from '../stack/addresses';
import { Mailbox } from './mailbox';
import { Panel, PANEL_CONTEXT_OPTIONS } from './panel';
import { Phone, PHONE_CONTEXT_OPTIONS, type LaunchOptions } from './phone';
import { createSession } from './server';
import { createSite, type Entrance, type Site, type SiteOptions } from './site';

export { expect } from '@playwright/test';

interface Fixtures {
  /** The origins from which the phone and the panel load. */
  clientUrls: { preview: string; panel: string };
  /** Stopped when the test ends. */
  services: ServiceGroup;
  /** Fails the test if a page of the context throws an uncaught error. */
  createContext(options: BrowserContextOptions): Promise<BrowserContext>;
  createSite(options?: SiteOptions): Promise<Site>;
  /** A phone on which the app has not been launched. */
  createPhone(): Promise<Phone>;
  /** A signed-in phone that has registered its device and opened its event stream. */
  openPhone(account: { email: string }, options?: LaunchOptions): Promise<Phone>;
  /** A paired panel, or without `entrance` one that asks for a pairing code. */
  openPanel(entrance?: Entrance): Promise<Panel>;
  mailbox: Mailbox;
}

export const test = base.extend<Fixtures>({
  clientUrls: URLS,
  async services({}, use) {
    const services = new ServiceGroup();
    await use(services);
    await services.stop();
  },
  async createContext({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
    base.expect(pageErrors, 'uncaught errors in pages').toEqual([]);
  },
  createSite: ({ services }, use) => use((options) => createSite(services, options)),
  createPhone: ({ createContext, clientUrls }, use) =>
    use(async () => {
      const context = await createContext({
        ...PHONE_CONTEXT_OPTIONS,
        baseURL: clientUrls.preview,
      });
      return new Phone(await context.newPage());
    }),
  openPhone: ({ createPhone }, use) =>
    use(async ({ email }, options) => {
      const phone = await createPhone();
      await phone.launchAndRegister(await createSession(email), options);
      return phone;
    }),
  openPanel: ({ createContext, clientUrls }, use) =>
    use(async (entrance) => {
      const context = await createContext({ ...PANEL_CONTEXT_OPTIONS, baseURL: clientUrls.panel });
      const panel = new Panel(await context.newPage());
      await panel.open(entrance?.panelToken);
      return panel;
    }),
  mailbox: ({}, use) => use(new Mailbox()),
});
