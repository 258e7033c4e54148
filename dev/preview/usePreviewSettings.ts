import {useSyncExternalStore} from 'react';
import {
  getPreviewSettings,
  subscribeToPreviewSettings,
} from './previewSettings';

export const usePreviewSettings = () =>
  useSyncExternalStore(subscribeToPreviewSettings, getPreviewSettings);
