import type {ScoringMode} from '@tailspan/core/contests/contest';
import type {LeaderboardRow} from '@tailspan/core/contests/leaderboard';
import {memo} from 'react';
import {useIntl} from 'react-intl';
import {Image, StyleSheet, View} from 'react-native';
import {TILE_ASPECT_RATIO} from '../../components/pictures/PhotoTile';
import {TableRow} from '../../components/Table';
import {Text} from '../../components/Text';
import {fixedColors} from '../../helpers/theme';
import {useAppNavigation} from '../../navigation/hooks';
import {useContestFormat} from '../contests/useContestFormat';
import {messages} from './messages';
import {
  MAX_FONT_SCALE,
  THUMBNAIL_WIDTH,
  useLeaderboardColumns,
} from './useLeaderboardColumns';

const styles = StyleSheet.create({
  rank: {alignSelf: 'flex-start', minWidth: 30, paddingVertical: 4},
  firstRank: {backgroundColor: fixedColors.progress},
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_WIDTH / TILE_ASPECT_RATIO,
    backgroundColor: fixedColors.black,
  },
  score: {textAlign: 'right', fontVariant: ['tabular-nums']},
});

interface StandingRowProps {
  contestId: string;
  scoring: ScoringMode;
  caption: string | undefined;
  row: LeaderboardRow;
  isOwn: boolean;
  testID: string;
}

/** Memoized: a poll keeps the identity of every row that did not change. */
export const StandingRow = memo(
  ({contestId, scoring, caption, row, isOwn, testID}: StandingRowProps) => {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const columns = useLeaderboardColumns();
    const {formatScore} = useContestFormat();
    const {rank, anglerId, displayName} = row;
    const name = isOwn
      ? intl.formatMessage(messages.ownName, {name: displayName})
      : displayName;
    const score = formatScore(scoring, row.score);

    const rankCell = (
      <View style={[styles.rank, rank === 1 && styles.firstRank]}>
        <Text
          bold
          centered
          color={rank === 1 ? 'black' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {rank}
        </Text>
      </View>
    );
    const thumbnailCell = (
      <Image
        source={{uri: row.thumbnailUrl}}
        resizeMode="contain"
        style={styles.thumbnail}
      />
    );
    const nameCell = (
      <>
        <Text
          bold={isOwn}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </Text>
        {caption !== undefined && (
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </Text>
        )}
      </>
    );
    const scoreCell = (
      <Text bold maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.score}>
        {score}
      </Text>
    );

    return (
      <TableRow
        columns={columns}
        cells={[rankCell, thumbnailCell, nameCell, scoreCell]}
        highlighted={isOwn}
        accessibilityLabel={intl.formatMessage(messages.rowLabel, {
          rank,
          name,
          score,
        })}
        testID={testID}
        onPress={() =>
          navigation.navigate('CountedFish', {contestId, anglerId, displayName})
        }
      />
    );
  },
);
