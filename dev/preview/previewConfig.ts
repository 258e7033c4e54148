import type {StoredSession} from '../../app/session/sessionStorage';

export const PREVIEW_CONFIG_PATH = '/preview-config.json';

/** The preview delivers the URL `/link/X` to the app as `tailspan://X`. */
export const APP_LINK_PATH = '/link/';

export interface PanelLink {
  label: string;
  url: string;
}

/** What the process that serves the preview tells the page. */
export interface PreviewConfig {
  apiUrl: string;
  /** Pages of the other development tools, such as the mail inbox. */
  toolLinks?: PanelLink[];
  /** URLs that redirect to a fresh sign-in link, such as the demo angler's. */
  loginLinks?: PanelLink[];
  /** Shows the switches of the in-memory API at `apiUrl`. */
  isFakeApi?: boolean;
  /** Stored at the first launch, so that a browser test starts signed in. */
  initialSession?: StoredSession;
}
