import {useEffect, useReducer} from 'react';
import {useIsScreenVisible} from '../../helpers/useIsScreenVisible';

const RENDER_INTERVAL_MS = 15_000;

/** Returns the time, and renders again periodically so that a contest opens and closes on screen. */
export const useNowMs = (): number => {
  const isVisible = useIsScreenVisible();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    if (isVisible) {
      const timer = setInterval(requestRender, RENDER_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isVisible]);
  return Date.now();
};
