import type {Contest, ContestDetails} from '@tailspan/core/contests/contest';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {View} from 'react-native';
import {Section} from '../../components/forms/Section';
import {Text} from '../../components/Text';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {messages as editorMessages} from '../contest-editor/messages';
import {messages as contestsMessages} from '../contests/messages';
import {useContestFormat} from '../contests/useContestFormat';
import {messages} from './messages';

interface RuleProps {
  label: MessageDescriptor;
  value: string;
  hint?: MessageDescriptor;
}

const Rule = ({label, value, hint}: RuleProps) => {
  const intl = useIntl();
  return (
    <View accessible>
      <Text variant="caption" color="secondaryText" bold>
        {intl.formatMessage(label)}
      </Text>
      <Text>{value}</Text>
      {hint && (
        <Text variant="caption" color="secondaryText">
          {intl.formatMessage(hint)}
        </Text>
      )}
    </View>
  );
};

interface ContestRulesProps {
  contest: Contest;
  /** Absent offline. */
  details: ContestDetails | undefined;
}

export const ContestRules = ({contest, details}: ContestRulesProps) => {
  const intl = useIntl();
  const getSpeciesName = useSpeciesName();
  const {formatDateTime} = useDateFormat();
  const {formatScoring} = useContestFormat();
  const speciesNames = contest.speciesCodes
    .map(getSpeciesName)
    .sort()
    .join(', ');

  return (
    <Section title={intl.formatMessage(messages.rules)}>
      <Rule
        label={editorMessages.scoring}
        value={formatScoring(contest)}
        hint={
          contest.scoring === 'percentRecord'
            ? editorMessages.recordHint
            : undefined
        }
      />
      <Rule
        label={messages.tieBreak}
        value={intl.formatMessage(messages.tieBreakValue)}
      />
      <Rule
        label={editorMessages.species}
        value={speciesNames || intl.formatMessage(contestsMessages.allSpecies)}
      />
      <Rule
        label={editorMessages.startAt}
        value={formatDateTime(contest.startAt)}
      />
      <Rule
        label={editorMessages.endAt}
        value={formatDateTime(contest.endAt)}
      />
      <Rule
        label={editorMessages.lateUploads}
        value={intl.formatMessage(editorMessages.lateUploadsValue, {
          count: contest.lateUploadHours,
        })}
      />
      <Rule
        label={messages.audience}
        value={intl.formatMessage(
          contest.visibility === 'private'
            ? messages.privateAudience
            : messages.publicAudience,
        )}
      />
      {details && (
        <Rule label={messages.organizer} value={details.organizerName} />
      )}
    </Section>
  );
};
