import {Circle, Path} from 'react-native-svg';
import {useColors, type ColorRole} from '../../helpers/theme';
import {FishShape} from './FishShape';
import {IllustrationFrame} from './IllustrationFrame';
import {BALL_COLORS} from './MarkerIllustration';

const TICK_COUNT = 21;

const RULER_PATH = Array.from(
  {length: TICK_COUNT},
  (_, index) => `M${4 + index * 10} 114v${index % 5 === 0 ? -12 : -6}`,
)
  .concat('M3 114H205')
  .join('');

interface MeasuredFishProps {
  width?: number;
  fishColor?: ColorRole;
  rulerColor?: ColorRole;
  backgroundColor?: ColorRole;
}

/** The app's emblem: a fish and a ball above a ruler. */
export const MeasuredFish = ({
  width,
  fishColor = 'accent',
  rulerColor = 'text',
  backgroundColor = 'background',
}: MeasuredFishProps) => {
  const colors = useColors();
  return (
    <IllustrationFrame width={width}>
      <FishShape
        x={4}
        y={0}
        color={colors[fishColor]}
        detailColor={colors[backgroundColor]}
      />
      <Circle cx={22} cy={83} r={10} fill={BALL_COLORS.ball40} />
      <Path d={RULER_PATH} stroke={colors[rulerColor]} strokeWidth={2} />
    </IllustrationFrame>
  );
};
