import type {Contest} from '@tailspan/core/contests/contest';
import {getEntryDeadlineMs} from '@tailspan/core/contests/phase';
import {useIntl} from 'react-intl';
import {Text} from '../../components/Text';
import type {ColorRole} from '../../helpers/theme';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {contestErrorMessages} from '../contests/errorMessages';
import {messages as contestsMessages} from '../contests/messages';
import {useContestFormat} from '../contests/useContestFormat';
import type {EntryState} from './entryState';
import {messages} from './messages';

const STATUS_COLORS: Partial<Record<EntryState['status'], ColorRole>> = {
  entered: 'accent',
  rejected: 'danger',
  refused: 'danger',
};

interface EntryStatusProps {
  contest: Contest;
  state: EntryState;
}

export const EntryStatus = ({contest, state}: EntryStatusProps) => {
  const intl = useIntl();
  const formatError = useErrorFormat(contestErrorMessages);
  const {formatDateTime} = useDateFormat();
  const {formatScore, formatScoring} = useContestFormat();

  const formatState = (): string => {
    switch (state.status) {
      case 'eligible':
        return `${intl.formatMessage(contestsMessages[contest.visibility])} · ${formatScoring(contest)}`;
      case 'submitting':
        return intl.formatMessage(messages.submitting, {
          time: formatDateTime(getEntryDeadlineMs(contest)),
        });
      case 'withdrawing':
        return intl.formatMessage(messages.withdrawing);
      case 'entered':
        return intl.formatMessage(messages.entered, {
          score: formatScore(contest.scoring, state.score),
        });
      case 'rejected':
        return intl.formatMessage(messages.rejected, {reason: state.reason});
      case 'ineligible':
        return intl.formatMessage(contestErrorMessages[state.reason]);
      case 'refused':
        return formatError(state.refusal);
    }
  };

  return (
    <Text
      variant="caption"
      color={STATUS_COLORS[state.status] ?? 'secondaryText'}
      bold={state.status === 'entered'}
      aria-live="polite">
      {formatState()}
    </Text>
  );
};
