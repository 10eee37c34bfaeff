import { expect, type Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { StorageFailure } from '../../dev/preview/device/deviceControls';
import { Touchscreen } from './Touchscreen';

declare global {
  interface Window {
    /** The arguments of `window.open`, which the fixtures replace. */
    openedUrls: string[];
  }
}

/** A device page of the preview, with the hardware that both devices have. */
export class Device extends Touchscreen {
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches visible text only, because covered screens stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tap(this.getButton(name));
  }

  async waitForApp(): Promise<void> {
    await expect(this.page.locator('#app')).toBeAttached();
  }

  /** Ends the process and starts it again on the same storage. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForApp();
  }

  async setFlightMode(isOn: boolean): Promise<void> {
    await this.page.evaluate(value => window.device.setFlightMode(value), isOn);
  }

  async setStorageFailure(failure: StorageFailure | null): Promise<void> {
    await this.page.evaluate(
      value => window.device.setStorageFailure(value),
      failure,
    );
  }

  readStorage(): Promise<Record<string, string | null>> {
    return this.page.evaluate(() => window.device.readStorage());
  }

  async pressBackButton(): Promise<void> {
    await this.page.evaluate(() => window.device.pressBackButton());
  }
}

export class Watch extends Device {
  get watchFace(): Locator {
    return this.page.getByRole('region', { name: 'Watch face' });
  }

  /** Named "Complication: <title>", or "Complication: Porthole" for the globe. */
  get complication(): Locator {
    return this.getButton(/^Complication:/);
  }

  get systemKeyboard(): Locator {
    return this.page.getByRole('dialog', { name: 'System keyboard' });
  }

  async rotateCrown(distance: number): Promise<void> {
    await this.page.evaluate(
      value => window.watch.rotateCrown(value),
      distance,
    );
  }

  async showWatchFace(): Promise<void> {
    await this.page.evaluate(() => window.watch.showWatchFace());
  }

  /** Starts an app that has exited, or sends the link to one that is running. */
  async tapComplication(): Promise<void> {
    await this.showWatchFace();
    await this.tap(this.complication);
  }

  async submitSystemKeyboard(text: string): Promise<void> {
    await this.systemKeyboard.getByRole('textbox').fill(text);
    await this.tap(this.systemKeyboard.getByRole('button', { name: 'Send' }));
  }

  getHapticTickCount(): Promise<number> {
    return this.page.evaluate(() => window.watch.getHapticTickCount());
  }
}

export class Phone extends Device {
  /** The URLs that the app has passed to the phone's browser. */
  getOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(() => window.openedUrls);
  }

  /** Taps `button` and picks a file with `content` in the chooser that opens. */
  async pickFile(button: Locator, content: string | Buffer): Promise<void> {
    const chooserOpened = this.page.waitForEvent('filechooser');
    await this.tap(button);
    const chooser = await chooserOpened;
    await chooser.setFiles({
      name: 'bookmarks.html',
      mimeType: 'text/html',
      buffer: Buffer.from(content),
    });
  }

  /** Taps `button` and returns the text of the file that the app saves. */
  async saveFile(button: Locator): Promise<string> {
    const downloadStarted = this.page.waitForEvent('download');
    await this.tap(button);
    const download = await downloadStarted;
    return readFile(await download.path(), 'utf8');
  }
}
