import {Circle, G, Path} from 'react-native-svg';

/** The silhouette of a bass facing left, with its snout at (0, 46). */
export const FISH_OUTLINE =
  'M0 46C10 34 32 22 60 19L66 6L73 10L79 3L85 9L92 5L97 12L103 10L108 21' +
  'C116 8 134 8 142 20L141 31C150 35 158 37 166 37C176 31 188 23 200 22C198 32 195 40 192 46' +
  'C195 52 198 60 200 70C188 69 176 61 166 55C158 55 150 57 143 60C143 70 138 79 130 80' +
  'C124 78 119 73 116 68C104 72 92 74 80 74C80 80 78 85 75 88C68 85 63 79 60 73C36 70 12 60 0 46Z';

const FISH_DETAILS =
  'M2 47L22 51M42 30C50 40 50 54 41 64M56 52C64 48 74 50 80 56C72 61 62 60 56 52M52 35C90 30 130 42 164 46';

interface FishShapeProps {
  x: number;
  y: number;
  scale?: number;
  color: string;
  detailColor: string;
}

/** An SVG group. x and y locate its top left corner. */
export const FishShape = ({
  x,
  y,
  scale = 1,
  color,
  detailColor,
}: FishShapeProps) => (
  <G transform={`translate(${x} ${y}) scale(${scale})`}>
    <Path d={FISH_OUTLINE} fill={color} />
    <Path
      d={FISH_DETAILS}
      fill="none"
      stroke={detailColor}
      strokeWidth={1.8}
      strokeLinecap="round"
    />
    <Circle cx={23} cy={39} r={3.4} fill={detailColor} />
  </G>
);
