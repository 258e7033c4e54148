import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from '@playwright/test';
import type {PreviewSettings} from '../../dev/preview/previewSettings';

const MIME_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.mp4': 'video/mp4',
};

/** One install of the app, in a browser context of its own. */
export class Phone {
  /** The page's uncaught exceptions and unhandled rejections. */
  readonly errors: Error[] = [];

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {
    page
      .context()
      .on('weberror', webError => this.errors.push(webError.error()));
  }

  /** Launches the app at `url`: the preview's address, or an app link into it. */
  async launchApp(url: string) {
    await this.page.goto(url);
    // On a desktop-sized page, the app runs in the only frame.
    await this.page.waitForFunction(
      () => 'previewControls' in (window.frames[0] ?? window),
    );
  }

  /** Kills and relaunches the app, keeping its storage. */
  async restartApp() {
    // LokiJS persists on a timer, whereas a phone's SQLite does on each write.
    await this.page.evaluate(() => window.previewControls.saveDatabases());
    await this.launchApp(this.page.url());
  }

  async updateSettings(changes: Partial<PreviewSettings>) {
    await this.page.evaluate(
      settings => window.previewControls.updatePreviewSettings(settings),
      changes,
    );
  }

  /** Switches airplane mode. The app can still restart while it is on. */
  async setOffline(isOffline: boolean) {
    const context = this.page.context();
    const apiUrls = `${this.apiUrl}/**`;
    await (isOffline
      ? context.route(apiUrls, route => route.abort('internetdisconnected'))
      : context.unroute(apiUrls));
    await this.updateSettings({isOffline});
  }

  /** Points the camera at a picture or video file. */
  async setCameraFile(filePath: string) {
    await this.page.evaluate(
      async ({name, type, base64}) => {
        const response = await fetch(`data:;base64,${base64}`);
        const file = new File([await response.blob()], name, {type});
        await window.previewControls.chooseCameraFile(file);
      },
      {
        name: path.basename(filePath),
        type: MIME_TYPES[path.extname(filePath)],
        base64: await readFile(filePath, 'base64'),
      },
    );
  }

  /** From any tab, opens Capture and photographs the picture at `filePath`. */
  async capturePhoto(filePath: string) {
    await this.setCameraFile(filePath);
    await this.page.getByRole('button', {name: 'Capture', exact: true}).click();
    await this.page.getByRole('button', {name: 'Take photo'}).click();
  }
}
