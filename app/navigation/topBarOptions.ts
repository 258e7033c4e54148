import {fixedColors} from '../helpers/theme';

export const TOP_BAR_OPTIONS = {
  headerStyle: {backgroundColor: fixedColors.black},
  headerTintColor: fixedColors.white,
  headerTitleAlign: 'left',
  headerTitleStyle: {fontSize: 20, fontWeight: '700'},
  headerShadowVisible: false,
} as const;
