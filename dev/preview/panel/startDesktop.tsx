import type {PreviewConfig} from '../previewConfig';
import {renderRoot} from '../renderRoot';
import {Panel} from './Panel';

export const startDesktop = (config: PreviewConfig) => {
  // The frame receives any app link in the URL; a reload must not repeat it.
  const frameUrl = window.location.href;
  window.history.replaceState(null, '', '/');

  renderRoot(
    <main className="desktop">
      <iframe className="phone-frame" title="Tailspan" src={frameUrl} />
      <Panel config={config} />
    </main>,
  );
};
