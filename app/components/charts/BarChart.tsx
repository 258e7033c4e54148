import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {BarChart as BaseBarChart} from 'react-native-chart-kit/v2';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {CHART_HEIGHT, useChartTheme} from './useChartTheme';

const GRID_INTERVAL_COUNT = 4;

export type Bar = {label: string; count: number};

interface BarChartProps {
  /** Labels must be unique. */
  bars: Bar[];
}

const describeBars = (bars: Bar[]) =>
  bars
    .filter(bar => bar.count > 0)
    .map(bar => `${bar.label}: ${bar.count}`)
    .join(', ');

export const BarChart = ({bars}: BarChartProps) => {
  const intl = useIntl();
  const theme = useChartTheme();
  const {width, onLayout} = useLayoutSize();
  // A maximum that is a multiple of the interval count puts every grid line on an integer.
  const maxCount = Math.max(1, ...bars.map(bar => bar.count));
  const axisMax =
    Math.ceil(maxCount / GRID_INTERVAL_COUNT) * GRID_INTERVAL_COUNT;

  return (
    <View onLayout={onLayout} style={{height: CHART_HEIGHT}}>
      {width > 0 && (
        <BaseBarChart
          accessibilityLabel={describeBars(bars)}
          data={bars}
          xKey="label"
          yKey="count"
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
          barRadius={0}
          yDomain={[0, axisMax]}
          yTickCount={GRID_INTERVAL_COUNT + 1}
          formatYLabel={count => intl.formatNumber(count)}
        />
      )}
    </View>
  );
};
