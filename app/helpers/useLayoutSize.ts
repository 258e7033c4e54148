import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Tracks a view's size. Both dimensions are 0 until onLayout has fired. */
export const useLayoutSize = () => {
  const [size, setSize] = useState({width: 0, height: 0});
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    setSize({width: layout.width, height: layout.height});
  }, []);
  return {...size, onLayout};
};
