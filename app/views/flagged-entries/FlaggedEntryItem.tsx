import type {FlaggedEntry} from '@tailspan/core/contests/entry';
import type {EntryFlag} from '@tailspan/core/contests/flags';
import {millisecondsInMinute} from 'date-fns/constants';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {contestsApi} from '../../api/contestsApi';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useToast} from '../../components/dialogs/ToastProvider';
import {Section} from '../../components/forms/Section';
import {createStylesHook, PAGE_MARGIN} from '../../helpers/theme';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {contestErrorMessages} from '../contests/errorMessages';
import {EntryPicture} from '../counted-fish/EntryPicture';
import {RejectButton} from '../counted-fish/RejectButton';
import {messages} from './messages';

const useStyles = createStylesHook(colors => ({
  item: {
    paddingBottom: 8,
    borderBottomWidth: 8,
    borderColor: colors.tableHeader,
  },
  padded: {paddingHorizontal: PAGE_MARGIN, paddingVertical: 12},
}));

interface FlaggedEntryItemProps {
  contestId: string;
  entry: FlaggedEntry;
}

export const FlaggedEntryItem = ({contestId, entry}: FlaggedEntryItemProps) => {
  const styles = useStyles();
  const intl = useIntl();
  const showToast = useToast();
  const getSpeciesName = useSpeciesName();
  const {formatDateTime} = useDateFormat();
  const [requestApproval] = contestsApi.useApproveEntryMutation();
  const {lookAlike, clockOffsetMs} = entry;

  const [approveEntry, isApproving] = useAsyncAction(async () => {
    await requestApproval({contestId, entryId: entry.id}).unwrap();
    showToast(intl.formatMessage(messages.approved));
  }, contestErrorMessages);

  const formatFlag = (flag: EntryFlag): string => {
    switch (flag) {
      case 'species_not_suggested':
        return intl.formatMessage(messages.speciesNotSuggested, {
          suggestions: entry.suggestedSpeciesCodes
            .map(getSpeciesName)
            .join(', '),
        });
      case 'over_record':
        return intl.formatMessage(messages.overRecord);
      case 'look_alike':
        return intl.formatMessage(messages.lookAlike);
      case 'clock_offset':
        return intl.formatMessage(
          clockOffsetMs > 0 ? messages.clockAhead : messages.clockBehind,
          {minutes: Math.round(Math.abs(clockOffsetMs) / millisecondsInMinute)},
        );
    }
  };

  const renderHeading = (title: string, capturedAt: string) => (
    <View style={styles.padded}>
      <Section
        title={title}
        description={intl.formatMessage(messages.caughtAt, {
          time: formatDateTime(capturedAt),
        })}
      />
    </View>
  );

  return (
    <View style={styles.item} testID="flagged-entry">
      {renderHeading(entry.displayName, entry.capturedAt)}
      {entry.flags.map(flag => (
        <Banner
          key={flag}
          tone="warning"
          icon="flag"
          message={formatFlag(flag)}
        />
      ))}
      <EntryPicture entry={entry} />
      {lookAlike && (
        <>
          {renderHeading(
            intl.formatMessage(messages.lookAlikeTitle, {
              name: lookAlike.displayName,
            }),
            lookAlike.capturedAt,
          )}
          <EntryPicture entry={lookAlike} />
        </>
      )}
      <View style={styles.padded}>
        <ButtonRow>
          <RejectButton contestId={contestId} entryId={entry.id} />
          <Button
            label={intl.formatMessage(messages.approve)}
            loading={isApproving}
            onPress={approveEntry}
          />
        </ButtonRow>
      </View>
    </View>
  );
};
