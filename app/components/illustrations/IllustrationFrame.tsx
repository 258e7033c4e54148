import type {ReactNode} from 'react';
import Svg from 'react-native-svg';

const VIEW_WIDTH = 208;
const VIEW_HEIGHT = 116;

interface IllustrationFrameProps {
  width?: number;
  children: ReactNode;
}

/** The decorative canvas that the emblem and the tabs' empty states share. */
export const IllustrationFrame = ({
  width = VIEW_WIDTH,
  children,
}: IllustrationFrameProps) => (
  <Svg
    aria-hidden
    width={width}
    height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
    viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
    {children}
  </Svg>
);
