import { expect, type Page } from '@playwright/test';

/** The manager's console, operated through its pages. */
export class ManagerConsole {
  constructor(private readonly page: Page) {}

  async signIn(email: string, password: string): Promise<void> {
    await this.page.goto('/console/');
    await this.fillFields({ username: email, password });
    await this.submitForm('Sign in');
  }

  async createProperty(name: string): Promise<void> {
    await this.page.goto('/console/properties/add/');
    await this.fillFields({ name, lat: '40.6872', lng: '-73.9739' });
    await this.page.locator('[name=timezone]').selectOption('America/New_York');
    await this.submitForm('Save');
  }

  /** Resolves to the entrance's ID. */
  async createEntrance(name: string): Promise<string> {
    await this.page.goto('/console/entrances/add/');
    await this.fillFields({ name });
    await this.submitForm('Save');
    return String(/entrances\/([^/]+)\//.exec(this.page.url())?.[1]);
  }

  async importRoster(rows: string[]): Promise<void> {
    const buffer = Buffer.from(['Unit,E-mail,Name,Role', ...rows].join('\r\n'));
    await this.page.goto('/console/roster/');
    await this.page
      .locator('[name=file]')
      .setInputFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer });
    await this.page.getByRole('button', { name: 'Preview import' }).click();
    await this.submitForm('Import');
  }

  /** Resolves to the pairing code. */
  async createPanel(entranceId: string): Promise<string> {
    await this.page.goto('/console/panels/add/');
    await this.page.locator('[name=entrance]').selectOption(entranceId);
    return this.saveSiteDevice('Lobby panel');
  }

  /** Resolves to the pairing code. */
  async createGateway(entranceId: string): Promise<string> {
    await this.page.goto('/console/gateways/add/');
    await this.page.locator(`[name=entrances][value="${entranceId}"]`).check();
    return this.saveSiteDevice('Basement gateway');
  }

  async moveOut(unitName: string): Promise<void> {
    await this.page.goto(`/console/units/?q=${unitName}`);
    await this.page.getByRole('link', { name: unitName, exact: true }).click();
    await this.page.getByRole('link', { name: 'Move out' }).click();
    await this.submitForm('Move out');
  }

  private async saveSiteDevice(name: string): Promise<string> {
    await this.fillFields({ name });
    await this.submitForm('Save');
    await this.page.getByRole('button', { name: 'Get pairing code' }).click();
    return this.page.locator('#pairing-code').innerText();
  }

  private async fillFields(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) {
      await this.page.locator(`[name=${name}]`).fill(value);
    }
  }

  /** A valid form redirects, and an invalid one is shown again at the same URL. */
  private async submitForm(buttonName: string): Promise<void> {
    const button = this.page.getByRole('button', { name: buttonName, exact: true });
    await expect(button).toBeVisible();
    const formUrl = this.page.url();
    await button.click();
    await this.page.waitForURL((url) => url.href !== formUrl);
  }
}
