import Svg, {Path, Rect} from 'react-native-svg';
import {useColors} from '../../helpers/theme';

const SIZE = 112;
const CELL_START = 24;
const CELL_SIZE = 64;

const GRID_PATH = [CELL_START, CELL_START + CELL_SIZE]
  .map(position => `M${position} 0V${SIZE}M0 ${position}H${SIZE}`)
  .join('');

const RIVERS_PATH =
  'M8 0C12 14 28 12 31 25S36 36 42 41M56 52C58 62 49 66 54 76S72 84 74 96 82 106 86 112' +
  'M112 38C100 40 100 54 90 56S82 58 78 61M69 66C64 70 58 68 53 73M0 78C10 72 16 82 26 77';

const LAKES_PATH =
  'M36 42C38 34 48 33 53 37S66 34 69 41 62 50 58 53 50 51 45 51 34 49 36 42Z' +
  'M68 64C69 58 77 57 80 61S79 69 74 69 67 68 68 64Z' +
  'M26 76C27 70 35 68 39 72S38 80 33 80 25 80 26 76Z' +
  'M92 12C94 6 103 6 105 11S101 18 97 17 91 16 92 12Z' +
  'M30 101C32 96 42 95 45 99S42 106 37 105 29 105 30 101Z';

/** A map with several waters in one highlighted grid cell, and no pin. */
export const GridIllustration = () => {
  const colors = useColors();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} fill={colors.surface} />
      <Path
        d={RIVERS_PATH}
        fill="none"
        stroke={colors.secondaryText}
        strokeWidth={1.5}
      />
      <Path d={LAKES_PATH} fill={colors.secondaryText} />
      <Path d={GRID_PATH} stroke={colors.divider} />
      <Rect
        x={CELL_START}
        y={CELL_START}
        width={CELL_SIZE}
        height={CELL_SIZE}
        fill={colors.accent}
        fillOpacity={0.2}
        stroke={colors.accent}
        strokeWidth={3}
      />
    </Svg>
  );
};
