import {Circle, Path} from 'react-native-svg';
import {FishShape} from '../../components/illustrations/FishShape';
import {IllustrationFrame} from '../../components/illustrations/IllustrationFrame';
import {BALL_COLORS} from '../../components/illustrations/MarkerIllustration';
import {useColors} from '../../helpers/theme';

const FAR_HILL = 'M72 76L136 22L204 76Z';
const NEAR_HILL = 'M4 76L68 6L140 76Z';
const TREES = 'M14 84L28 42L42 84ZM38 84L49 54L60 84Z';
const ROUTE = 'M22 106C52 116 62 92 88 94S120 110 140 100';

export const TripIllustration = () => {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Circle cx={176} cy={18} r={12} fill={BALL_COLORS.ball40} />
      <Path d={FAR_HILL} fill={colors.surface} />
      <Path d={NEAR_HILL} fill={colors.divider} />
      <Path d={TREES} fill={colors.accent} />
      <Path
        d={ROUTE}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      <Circle cx={16} cy={104} r={5} fill={colors.text} />
      <FishShape
        x={146}
        y={83}
        scale={0.29}
        color={colors.accent}
        detailColor={colors.background}
      />
    </IllustrationFrame>
  );
};
