import {StyleSheet, useColorScheme} from 'react-native';
import {useAppSelector} from '../store/hooks';
import {selectThemePreference} from '../store/preferences';

/** Colours that are the same in the light and dark themes. */
export const fixedColors = {
  black: '#000000',
  white: '#FFFFFF',
  scrim: '#000000A6',
  species: '#1546C7',
  figure: '#484C51',
  progress: '#FFCB2E',
  verified: '#1B6E35',
  failure: '#B3261E',
  recording: '#F03A2F',
  accentOnBlack: '#4FD1C1',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#F2F3F4',
  tableHeader: '#E1E3E5',
  text: '#1C1D1F',
  secondaryText: '#54585D',
  divider: '#D3D6D9',
  accent: '#00695F',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  background: '#1C1D1F',
  surface: '#2C2E31',
  tableHeader: '#101112',
  text: '#FFFFFF',
  secondaryText: '#B9BDC2',
  divider: '#45484C',
  accent: '#4FD1C1',
  onAccent: '#000000',
  danger: '#FF9B91',
};

export const PAGE_MARGIN = 16;
export const CORNER_RADIUS = 4;
export const MIN_TARGET_SIZE = 48;
export const PRESSED_OPACITY = 0.6;

export const useIsDarkTheme = (): boolean => {
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme();
  return (preference === 'system' ? systemScheme : preference) === 'dark';
};

export const useColors = (): Colors =>
  useIsDarkTheme() ? darkColors : lightColors;

/** Builds both themes' stylesheets once and returns a hook that selects the active one. */
export const createStylesHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  const useStyles = () => (useIsDarkTheme() ? darkStyles : lightStyles);
  return useStyles;
};
