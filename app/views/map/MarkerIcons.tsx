import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Text} from '../../components/Text';
import {fixedColors, MIN_TARGET_SIZE} from '../../helpers/theme';

const PIN_PATH = 'M24 46.5 11.2 31.2A17.4 17.4 0 1 1 36.8 31.2Z';
const FISH_PATH =
  'M12 19.5Q20 9.5 30.5 17.8L36 14l-1.5 5.5L36 25l-5.5-3.8Q20 29.5 12 19.5Z';

const styles = StyleSheet.create({
  cluster: {
    minWidth: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 22,
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.species,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: fixedColors.white,
  },
  start: {
    borderWidth: 4,
    borderColor: fixedColors.verified,
    backgroundColor: fixedColors.white,
  },
  current: {backgroundColor: fixedColors.recording},
  end: {borderRadius: 2, backgroundColor: fixedColors.black},
});

export const PinIcon = () => (
  <Svg width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} viewBox="0 0 48 48">
    <Path
      d={PIN_PATH}
      fill={fixedColors.species}
      stroke={fixedColors.white}
      strokeWidth={2}
      strokeLinejoin="round"
    />
    <Path d={FISH_PATH} fill={fixedColors.white} />
  </Svg>
);

interface ClusterIconProps {
  count: number;
}

export const ClusterIcon = ({count}: ClusterIconProps) => {
  const intl = useIntl();
  return (
    <View collapsable={false} style={styles.cluster}>
      <Text bold color="white" allowFontScaling={false}>
        {intl.formatNumber(count)}
      </Text>
    </View>
  );
};

export type RoutePointKind = 'start' | 'current' | 'end';

interface RoutePointIconProps {
  kind: RoutePointKind;
}

export const RoutePointIcon = ({kind}: RoutePointIconProps) => (
  <View style={[styles.dot, styles[kind]]} />
);
