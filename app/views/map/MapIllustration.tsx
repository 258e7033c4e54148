import {Circle, Path} from 'react-native-svg';
import {FishShape} from '../../components/illustrations/FishShape';
import {IllustrationFrame} from '../../components/illustrations/IllustrationFrame';
import {BALL_COLORS} from '../../components/illustrations/MarkerIllustration';
import {useColors} from '../../helpers/theme';

const SHEET = 'M24 50L78 40L130 50L184 40L206 104L138 116L70 104L2 116Z';
const MIDDLE_FOLD = 'M78 40L130 50L138 116L70 104Z';
const RIVER = 'M24 94C48 62 62 98 104 94S150 58 178 62';
const PIN =
  'M104 84C92 66 72 54 72 32A32 32 0 0 1 136 32C136 54 116 66 104 84Z';

export const MapIllustration = () => {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Path d={SHEET} fill={colors.surface} />
      <Path d={MIDDLE_FOLD} fill={colors.divider} />
      <Path d={RIVER} fill="none" stroke={colors.text} strokeWidth={2} />
      <Circle cx={170} cy={86} r={7} fill={BALL_COLORS.ball40} />
      <Path d={PIN} fill={colors.accent} />
      <FishShape
        x={80}
        y={22}
        scale={0.24}
        color={colors.background}
        detailColor={colors.accent}
      />
    </IllustrationFrame>
  );
};
