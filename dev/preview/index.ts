import {PREVIEW_CONFIG_PATH, type PreviewConfig} from './previewConfig';

const MIN_DESKTOP_WIDTH_PX = 760;

const loadPreviewConfig = async (): Promise<PreviewConfig> =>
  window.previewConfig ?? (await fetch(PREVIEW_CONFIG_PATH)).json();

// The desktop page loads this same URL in its phone-sized frame.
const startPreview = async () => {
  const config = await loadPreviewConfig();
  const isDesktop =
    window === window.top && window.innerWidth >= MIN_DESKTOP_WIDTH_PX;
  if (isDesktop) {
    const {startDesktop} = await import('./panel/startDesktop');
    startDesktop(config);
  } else {
    const {startApp} = await import('./startApp');
    await startApp(config);
  }
};

startPreview();
