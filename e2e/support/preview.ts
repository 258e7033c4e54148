import {servePreview} from '../../dev/preview/servePreview';

/** Uses the preview at PREVIEW_URL if that is set, and otherwise builds and serves one. */
export const startPreview = async () => {
  if (process.env.PREVIEW_URL) {
    return {url: process.env.PREVIEW_URL, stop: async () => {}};
  }
  return servePreview();
};
