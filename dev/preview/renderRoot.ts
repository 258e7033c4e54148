import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

export const renderRoot = (content: ReactNode) =>
  createRoot(document.getElementById('root')!, {
    // An error that an error boundary catches must still fail a browser test.
    onCaughtError: error => window.reportError(error),
  }).render(content);
