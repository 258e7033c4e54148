import type {
  OverlayGeometry,
  OverlayPoint,
} from '@tailspan/core/measuring/overlayGeometry';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {Text} from '../../components/Text';
import {fixedColors} from '../../helpers/theme';
import {
  fitGeometryToFrame,
  getEndTicks,
  getLabelPositions,
  type FrameSize,
} from './overlayLayout';

const TICK_LENGTH = 12;
/** The box in which a label is centred; its margin keeps the label off the fish. */
const LABEL_BOX = {width: 144, height: 36};

const styles = StyleSheet.create({
  labelBox: {
    ...LABEL_BOX,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {paddingHorizontal: 4},
});

const toPathData = (points: OverlayPoint[]) =>
  `M${points.map(({x, y}) => `${x} ${y}`).join('L')}`;

const toDimensionPathData = (line: OverlayPoint[]) =>
  [line, ...getEndTicks(line, TICK_LENGTH)].map(toPathData).join('');

interface MeasurementOverlayProps {
  geometry: OverlayGeometry;
  frame: FrameSize;
  lengthLabel: string;
  girthLabel: string;
}

export const MeasurementOverlay = ({
  geometry,
  frame,
  lengthLabel,
  girthLabel,
}: MeasurementOverlayProps) => {
  const fittedGeometry = fitGeometryToFrame(geometry, frame);
  const [upperPosition, lowerPosition] = getLabelPositions(
    fittedGeometry,
    LABEL_BOX,
  );

  const lines = [
    {
      color: fixedColors.accentOnBlack,
      pathData: `${toPathData(fittedGeometry.markerOutline)}Z`,
    },
    {
      color: fixedColors.white,
      pathData: toDimensionPathData(fittedGeometry.depthLine),
    },
    {
      color: fixedColors.progress,
      pathData: toDimensionPathData(fittedGeometry.midline),
    },
  ];
  const labels = [
    {color: fixedColors.white, text: girthLabel, position: lowerPosition},
    {color: fixedColors.progress, text: lengthLabel, position: upperPosition},
  ];

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      testID="measurement-overlay">
      <Svg {...frame}>
        {lines.map(({color, pathData}) => (
          <G key={color} fill="none" strokeLinejoin="round">
            <Path d={pathData} stroke={fixedColors.scrim} strokeWidth={3} />
            <Path d={pathData} stroke={color} strokeWidth={1.75} />
          </G>
        ))}
      </Svg>
      {labels.map(({color, text, position}) => (
        <View
          key={color}
          style={[styles.labelBox, {left: position.x, top: position.y}]}>
          <Text
            variant="caption"
            bold
            color="black"
            allowFontScaling={false}
            style={[styles.label, {backgroundColor: color}]}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
};
