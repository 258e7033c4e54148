import type {Contest} from '@tailspan/core/contests/contest';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {useRowStyles} from '../../components/rows/useRowStyles';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useAppNavigation} from '../../navigation/hooks';
import {ContestSummary} from './ContestSummary';

const styles = StyleSheet.create({
  texts: {flex: 1, paddingVertical: 8},
  caption: {flexDirection: 'row', alignItems: 'center', gap: 4},
  captionText: {flex: 1},
});

interface ContestRowProps {
  contest: Contest;
  /** Shown above the name, after the icon of the contest's visibility. */
  caption: string;
  nowMs: number;
}

export const ContestRow = ({contest, caption, nowMs}: ContestRowProps) => {
  const rowStyles = useRowStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      feedback="highlight"
      onPress={() =>
        navigation.navigate('Leaderboard', {contestId: contest.id})
      }
      style={rowStyles.row}>
      <View style={styles.texts}>
        <View style={styles.caption}>
          <Icon
            name={contest.visibility === 'private' ? 'lock' : 'global'}
            color="accent"
            size={14}
          />
          <Text
            variant="caption"
            color="accent"
            bold
            numberOfLines={1}
            style={styles.captionText}>
            {caption}
          </Text>
        </View>
        <Text variant="title" numberOfLines={2}>
          {contest.name}
        </Text>
        <ContestSummary contest={contest} nowMs={nowMs} />
      </View>
      <Icon name="right" color="secondaryText" size={16} />
    </Touchable>
  );
};
