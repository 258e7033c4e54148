import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** Follows the system setting; Reanimated's own hook reports only its value at launch. */
export const useIsMotionReduced = (): boolean => {
  const [isReduced, setIsReduced] = useState(useReducedMotion());

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return isReduced;
};
