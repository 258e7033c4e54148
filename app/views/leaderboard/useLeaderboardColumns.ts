import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {useWindowDimensions} from 'react-native';
import type {TableColumn} from '../../components/Table';
import {messages} from './messages';

export const THUMBNAIL_WIDTH = 72;
export const MAX_FONT_SCALE = 1.4;

export const useLeaderboardColumns = (): TableColumn[] => {
  const intl = useIntl();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(
    () => [
      {title: intl.formatMessage(messages.rank), width: 44 * fontScale},
      {title: intl.formatMessage(messages.bestFish), width: THUMBNAIL_WIDTH},
      {title: intl.formatMessage(messages.angler)},
      {
        title: intl.formatMessage(messages.score),
        width: 80 * fontScale,
        align: 'right',
      },
    ],
    [intl, fontScale],
  );
};
