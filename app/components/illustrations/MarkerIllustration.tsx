import {
  BAR_HEIGHT_MM,
  BAR_LENGTH_MM,
  listBlackCells,
} from '@tailspan/core/markers/barLayout';
import type {BallModel, MarkerModel} from '@tailspan/core/markers/markerModels';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {fixedColors} from '../../helpers/theme';

export const BALL_COLORS: Record<BallModel, string> = {
  ball40: '#FF8A1F',
  ball67: '#CFE32B',
};

const BAR_TAGS_PATH = listBlackCells()
  .map(
    ({leftMm, topMm, sizeMm}) =>
      `M${leftMm} ${topMm}h${sizeMm}v${sizeMm}h${-sizeMm}z`,
  )
  .join('');

const TENNIS_SEAM_PATH = 'M6.5 7C16 14 16 26 6.5 33M33.5 7C24 14 24 26 33.5 33';

interface MarkerIllustrationProps {
  model: MarkerModel;
  height?: number;
}

export const MarkerIllustration = ({
  model,
  height = 40,
}: MarkerIllustrationProps) =>
  model === 'bar' ? (
    <Svg
      aria-hidden
      width={height * 2}
      height={height}
      viewBox={`-2 -2 ${BAR_LENGTH_MM + 4} ${BAR_HEIGHT_MM + 4}`}>
      <Rect
        width={BAR_LENGTH_MM}
        height={BAR_HEIGHT_MM}
        fill={fixedColors.white}
        stroke={fixedColors.figure}
        strokeWidth={3}
      />
      <Path d={BAR_TAGS_PATH} fill={fixedColors.black} />
    </Svg>
  ) : (
    <Svg aria-hidden width={height} height={height} viewBox="0 0 40 40">
      <Circle
        cx={20}
        cy={20}
        r={model === 'ball67' ? 19 : 14}
        fill={BALL_COLORS[model]}
      />
      {model === 'ball67' && (
        <Path
          d={TENNIS_SEAM_PATH}
          fill="none"
          stroke={fixedColors.white}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
