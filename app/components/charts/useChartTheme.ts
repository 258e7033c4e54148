import {useMemo} from 'react';
import type {CartesianChartTheme} from 'react-native-chart-kit/v2';
import {useColors} from '../../helpers/theme';

export const CHART_HEIGHT = 200;

export const useChartTheme = (): CartesianChartTheme => {
  const colors = useColors();
  return useMemo(
    () => ({
      background: colors.background,
      plotBackground: colors.background,
      grid: colors.divider,
      axis: colors.divider,
      text: colors.text,
      mutedText: colors.secondaryText,
      series: [colors.accent],
      typography: {axisLabelSize: 12},
    }),
    [colors],
  );
};
