import {Circle, Ellipse, Path, Rect} from 'react-native-svg';
import {FishShape} from '../../components/illustrations/FishShape';
import {BALL_COLORS} from '../../components/illustrations/MarkerIllustration';
import {useColors} from '../../helpers/theme';

export const STEP_VIEW_BOX = '0 0 120 90';

export const BesideIllustration = () => {
  const colors = useColors();
  return (
    <>
      <FishShape
        x={12}
        y={17}
        scale={0.48}
        color={colors.accent}
        detailColor={colors.surface}
      />
      <Circle cx={60} cy={72} r={7} fill={BALL_COLORS.ball40} />
      <Circle
        cx={60}
        cy={72}
        r={11}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeDasharray="3 3"
      />
    </>
  );
};

/** A cross-section: the fish and the ball are equally far from the phone. */
export const LevelIllustration = () => {
  const colors = useColors();
  return (
    <>
      <Path d="M60 16L10 66H110Z" fill={colors.divider} />
      <Rect x={44} y={10} width={32} height={6} rx={2} fill={colors.text} />
      <Path
        d="M4 68H116"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeDasharray="3 3"
      />
      <Ellipse cx={44} cy={68} rx={28} ry={8} fill={colors.accent} />
      <Path d="M66 68L83 61L80 68L83 75Z" fill={colors.accent} />
      <Circle cx={24} cy={66} r={1.5} fill={colors.surface} />
      <Circle cx={98} cy={68} r={7} fill={BALL_COLORS.ball40} />
    </>
  );
};

export const SideOnIllustration = () => {
  const colors = useColors();
  return (
    <>
      <Rect
        x={10}
        y={24}
        width={100}
        height={56}
        rx={7}
        fill="none"
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <FishShape
        x={21}
        y={31}
        scale={0.33}
        color={colors.accent}
        detailColor={colors.surface}
      />
      <Circle cx={54} cy={69} r={5} fill={BALL_COLORS.ball40} />
      <Circle cx={100} cy={52} r={4} fill={colors.text} />
    </>
  );
};
