import {View} from 'react-native';
import {LineChart as BaseLineChart} from 'react-native-chart-kit/v2';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {CHART_HEIGHT, useChartTheme} from './useChartTheme';

interface LineChartProps {
  /** Sorted by x. A null y leaves a gap in the line. */
  points: {x: number; y: number | null}[];
  /** Defaults to the range of the points. */
  yRange?: {min: number; max: number};
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** A summary of the data for screen readers. */
  accessibilityLabel: string;
}

export const LineChart = ({
  points,
  yRange,
  formatX,
  formatY,
  accessibilityLabel,
}: LineChartProps) => {
  const theme = useChartTheme();
  const {width, onLayout} = useLayoutSize();

  return (
    <View onLayout={onLayout} style={{height: CHART_HEIGHT}}>
      {width > 0 && (
        <BaseLineChart
          accessibilityLabel={accessibilityLabel}
          data={points}
          xKey="x"
          yKey="y"
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
          area
          showDots={false}
          showHorizontalGridLines
          labelStrategy="skip"
          yDomain={{includeZero: false, nice: true, ...yRange}}
          formatXLabel={x => formatX(Number(x))}
          formatYLabel={formatY}
        />
      )}
    </View>
  );
};
