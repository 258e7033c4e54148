import type {PreviewConfig} from './previewConfig';
import type {PreviewSettings} from './previewSettings';

declare global {
  interface Window {
    /** Set by a browser test, before the page loads, to use its own server. */
    previewConfig?: PreviewConfig;
    /** For browser tests. Present once the app has started. */
    previewControls: {
      updatePreviewSettings(changes: Partial<PreviewSettings>): void;
      chooseCameraFile(file: File): Promise<void>;
      saveDatabases(): Promise<void>;
    };
  }
}
