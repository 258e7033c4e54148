import type {ContestMember} from '@tailspan/core/contests/contest';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {contestsApi} from '../../api/contestsApi';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {SearchInput} from '../../components/forms/SearchInput';
import {PagedList} from '../../components/PagedList';
import {RemovableRow} from '../../components/rows/RemovableRow';
import {Screen} from '../../components/Screen';
import {PAGE_MARGIN} from '../../helpers/theme';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';
import {commonMessages} from '../../i18n/commonMessages';
import {useRouteParams} from '../../navigation/hooks';
import {contestErrorMessages} from '../contests/errorMessages';
import {NoMatches} from '../contests/NoMatches';
import {useSearchText} from '../contests/useSearchText';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {marginTop: 8, marginHorizontal: PAGE_MARGIN},
});

const getAnglerId = ({anglerId}: ContestMember) => anglerId;

export const ContestMembers = () => {
  const intl = useIntl();
  const confirm = useConfirm();
  const {formatDate} = useDateFormat();
  const {contestId} = useRouteParams<'ContestMembers'>();
  const {searchText, setSearchText, search} = useSearchText();
  const query = contestsApi.useListContestMembersInfiniteQuery({
    contestId,
    search,
  });
  useRefetchWhenVisible(query.refetch);
  const [requestRemoval] = contestsApi.useRemoveContestMemberMutation();

  const [removeMember] = useAsyncAction(
    async ({anglerId, displayName}: ContestMember) => {
      const isConfirmed = await confirm({
        title: intl.formatMessage(messages.removeTitle, {name: displayName}),
        message: intl.formatMessage(messages.removeMessage),
        confirmLabel: intl.formatMessage(commonMessages.remove),
        destructive: true,
      });
      if (isConfirmed) {
        await requestRemoval({contestId, anglerId}).unwrap();
      }
    },
    contestErrorMessages,
  );

  const renderMember = (member: ContestMember) => (
    <View style={styles.row}>
      {member.role === 'organizer' ? (
        <RemovableRow
          icon="crown"
          label={member.displayName}
          description={intl.formatMessage(messages.organizer)}
        />
      ) : (
        <RemovableRow
          icon="user"
          label={member.displayName}
          description={intl.formatMessage(messages.joinedAt, {
            date: formatDate(member.joinedAt),
          })}
          onRemove={() => removeMember(member)}
        />
      )}
    </View>
  );

  return (
    <Screen scrollable={false}>
      <SearchInput
        label={intl.formatMessage(messages.search)}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={query}
        errorMessages={contestErrorMessages}
        getKey={getAnglerId}
        renderItem={renderMember}
        initialItemCount={12}
        emptyState={<NoMatches />}
      />
    </Screen>
  );
};
