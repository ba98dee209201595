import { expect, type Locator, type Page } from '@playwright/test';

export interface Login {
  email: string;
  password: string;
}

/** Drives the app in the preview. Locators ignore the screens that are hidden in a stack. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Also relaunches the app: storage, files and switches are kept. */
  async launchApp() {
    await this.page.goto('/phone.html');
    await this.page.waitForFunction(() => 'preview' in window);
  }

  async signIn({ email, password }: Login) {
    await this.page.locator('input[autocomplete=email]').fill(email);
    await this.page.locator('input[type=password]').fill(password);
    await this.page.keyboard.press('Enter');
    await expect(this.page.locator('input[type=password]')).toBeHidden();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.page.getByRole(role, { name, exact: true }).click();
  }

  async pressDialogButton(name: string) {
    await this.page.getByTestId('system-dialog').getByRole('button', { name, exact: true }).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Answers the photo picker with pictures from the demo seed. */
  async choosePhotos(buttonName: string, pictureNames: string[]) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressControl(buttonName),
    ]);
    await chooser.setFiles(pictureNames.map(name => `backend/dev/seed/covers/${name}.jpg`));
  }

  /** Waits until the server accepts a write below `path`. */
  async waitForWrite(path: string) {
    await this.page.waitForResponse(
      response =>
        response.ok() &&
        response.request().method() !== 'GET' &&
        response.url().includes(`/api/v1${path}`),
    );
  }

  /** Changes one of the switches in dev/preview/switches.ts. */
  async setSwitch(label: string, optionLabel: string) {
    await this.page.evaluate(
      selection =>
        window.preview.switches
          .find(item => item.label === selection.label)
          .selectedLabel.setValue(selection.optionLabel),
      { label, optionLabel },
    );
  }

  getOpenedUrl(): Promise<string | null> {
    return this.page.evaluate(() => window.preview.services.linking.lastOpenedUrl.value);
  }
}
