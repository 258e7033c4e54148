import type {ContestSettings} from '@tailspan/core/contests/contest';
import {
  type ContestPhase,
  getContestPhase,
  getEntryDeadlineMs,
} from '@tailspan/core/contests/phase';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip, type ChipTone} from '../../components/Chip';
import {Text} from '../../components/Text';
import {useDateFormat} from '../../helpers/useDateFormat';
import {messages} from './messages';
import {useContestFormat} from './useContestFormat';

const PHASE_TONES: Record<ContestPhase, ChipTone> = {
  upcoming: 'species',
  open: 'verified',
  lateUploads: 'progress',
  closed: 'figure',
};

const styles = StyleSheet.create({
  summary: {gap: 8},
  schedule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
});

interface ContestSummaryProps {
  contest: ContestSettings;
  nowMs: number;
}

/** A contest's rules in one line, and its phase with the next date that matters. */
export const ContestSummary = ({contest, nowMs}: ContestSummaryProps) => {
  const intl = useIntl();
  const {formatDateTime} = useDateFormat();
  const {formatScoring, formatSpecies} = useContestFormat();
  const phase = getContestPhase(contest, nowMs);

  const formatSchedule = (): string => {
    switch (phase) {
      case 'upcoming':
        return intl.formatMessage(messages.startsAt, {
          time: formatDateTime(contest.startAt),
        });
      case 'open':
        return intl.formatMessage(messages.endsAt, {
          time: formatDateTime(contest.endAt),
        });
      case 'lateUploads':
        return intl.formatMessage(messages.uploadsUntil, {
          time: formatDateTime(getEntryDeadlineMs(contest)),
        });
      case 'closed':
        return formatDateTime(contest.endAt);
    }
  };

  return (
    <View style={styles.summary}>
      <Text variant="caption" color="secondaryText">
        {`${formatScoring(contest)} · ${formatSpecies(contest.speciesCodes)}`}
      </Text>
      <View style={styles.schedule}>
        <Chip
          tone={PHASE_TONES[phase]}
          label={intl.formatMessage(messages[phase])}
        />
        <Text variant="caption">{formatSchedule()}</Text>
      </View>
    </View>
  );
};
