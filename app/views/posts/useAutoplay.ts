import {useEffect, useRef, useState} from 'react';

const SLIDE_INTERVAL_MS = 4000;

export interface AutoplayConditions {
  /** True while the post is in the viewport of a visible screen. */
  isInView: boolean;
  isMotionReduced: boolean;
}

/** Calls onAdvance on an interval, which restarts after every interruption. */
export const useAutoplay = (
  {isInView, isMotionReduced}: AutoplayConditions,
  onAdvance: () => void,
) => {
  const [isPausedByUser, setIsPaused] = useState<boolean | null>(null);
  // A drag cancels the press that began it, so the two are tracked separately.
  const [isPressed, setIsPressed] = useState(false);
  const [isDragged, setIsDragged] = useState(false);
  const isPaused = isPausedByUser ?? isMotionReduced;
  const isRunning = isInView && !isPaused && !isPressed && !isDragged;

  const onAdvanceRef = useRef(onAdvance);
  useEffect(() => {
    onAdvanceRef.current = onAdvance;
  });

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => onAdvanceRef.current(), SLIDE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return {isPaused, setIsPaused, setIsPressed, setIsDragged};
};
