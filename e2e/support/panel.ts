import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';

export const PANEL_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 1024, height: 768 },
  locale: 'en-US',
  reducedMotion: 'reduce',
  permissions: ['camera', 'microphone'],
};

/** The visitor's kiosk page. */
export class Panel {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true });
  }

  /** Only the development build accepts `token`. Without it, the panel asks for a pairing code. */
  async open(token?: string): Promise<void> {
    await this.page.goto(token ? `/panel/?token=${token}` : '/panel/');
    await expect(this.getButton(token ? /Call a resident/ : 'Pair panel')).toBeVisible();
  }

  async submitPairingCode(code: string): Promise<void> {
    await this.page.getByLabel('Pairing code').fill(code);
    await this.getButton('Pair panel').click();
  }

  /** Opens the directory, and returns the button that calls the unit. */
  async findUnit(unitName = '4B'): Promise<Locator> {
    await this.getButton(/Call a resident/).click();
    const callButton = this.getButton(new RegExp(`^Unit ${unitName}`));
    await expect(callButton).toBeVisible();
    return callButton;
  }

  async callUnit(unitName?: string): Promise<void> {
    await (await this.findUnit(unitName)).click();
  }

  async enterPin(pin: string): Promise<void> {
    await this.getButton('Enter a PIN').click();
    for (const digit of pin) await this.getButton(digit).click();
  }
}
