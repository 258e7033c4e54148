import {createStylesHook, PAGE_MARGIN} from '../../helpers/theme';

export const useRowStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 56,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
