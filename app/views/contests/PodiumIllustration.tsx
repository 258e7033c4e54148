import {Circle, Path} from 'react-native-svg';
import {FishShape} from '../../components/illustrations/FishShape';
import {IllustrationFrame} from '../../components/illustrations/IllustrationFrame';
import {BALL_COLORS} from '../../components/illustrations/MarkerIllustration';
import {useColors} from '../../helpers/theme';

const SIDE_STEPS = 'M4 78H68V114H4ZM140 90H204V114H140Z';
const TOP_STEP = 'M68 52H140V114H68Z';
const FISH_PLACEMENTS = [
  {x: 52, y: 2, scale: 0.52},
  {x: 7, y: 50, scale: 0.28},
  {x: 148, y: 66, scale: 0.24},
];

export const PodiumIllustration = () => {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Path d={SIDE_STEPS} fill={colors.surface} />
      <Path d={TOP_STEP} fill={colors.divider} />
      <Circle cx={104} cy={78} r={11} fill={BALL_COLORS.ball40} />
      <Path d="M3 114H205" stroke={colors.text} strokeWidth={2} />
      {FISH_PLACEMENTS.map(placement => (
        <FishShape
          key={placement.x}
          {...placement}
          color={colors.accent}
          detailColor={colors.background}
        />
      ))}
    </IllustrationFrame>
  );
};
