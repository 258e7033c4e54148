import {Circle, Path} from 'react-native-svg';
import {FishShape} from '../../components/illustrations/FishShape';
import {IllustrationFrame} from '../../components/illustrations/IllustrationFrame';
import {BALL_COLORS} from '../../components/illustrations/MarkerIllustration';
import {useColors} from '../../helpers/theme';

const SIDE_SLIDES = 'M4 14H32V88H4ZM176 14H204V88H176Z';
const CURRENT_SLIDE = 'M38 2H170V100H38Z';
const CURRENT_INDICATOR = 'M70 113H90';
const OTHER_INDICATORS = 'M94 113H114M118 113H138';

export const CarouselIllustration = () => {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Path d={SIDE_SLIDES} fill={colors.divider} />
      <Path d={CURRENT_SLIDE} fill={colors.surface} />
      <FishShape
        x={50}
        y={22}
        scale={0.54}
        color={colors.accent}
        detailColor={colors.surface}
      />
      <Circle cx={62} cy={78} r={7} fill={BALL_COLORS.ball40} />
      <Path d={CURRENT_INDICATOR} stroke={colors.text} strokeWidth={3} />
      <Path d={OTHER_INDICATORS} stroke={colors.divider} strokeWidth={3} />
    </IllustrationFrame>
  );
};
