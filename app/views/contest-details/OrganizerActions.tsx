import type {Contest} from '@tailspan/core/contests/contest';
import {useIntl} from 'react-intl';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useToast} from '../../components/dialogs/ToastProvider';
import {Section} from '../../components/forms/Section';
import {MenuRow} from '../../components/rows/MenuRow';
import {RowGroup} from '../../components/rows/RowGroup';
import {useDevice} from '../../device/useDevice';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {
  downloadResults,
  replaceInviteCode,
} from '../../sync/contests/contestActions';
import {messages as editorMessages} from '../contest-editor/messages';
import {messages as membersMessages} from '../contest-members/messages';
import {contestErrorMessages} from '../contests/errorMessages';
import {messages as flaggedMessages} from '../flagged-entries/messages';
import {messages} from './messages';

interface OrganizerActionsProps {
  contest: Contest;
  memberCount: number | undefined;
}

export const OrganizerActions = ({
  contest,
  memberCount,
}: OrganizerActionsProps) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const showToast = useToast();
  const context = useAccountContext();
  const navigation = useAppNavigation();
  const {share} = useDevice();
  const contestId = contest.id;

  const [exportResults, isExporting] = useAsyncAction(
    async () =>
      share.shareFile(await downloadResults(context, contestId), 'text/csv'),
    contestErrorMessages,
  );

  const [replaceCode] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.replaceCode),
      message: intl.formatMessage(messages.replaceCodeMessage),
      confirmLabel: intl.formatMessage(messages.replace),
    });
    if (isConfirmed) {
      const {inviteCode} = await replaceInviteCode(context, contestId);
      showToast(intl.formatMessage(messages.codeReplaced, {code: inviteCode}));
      navigation.goBack();
    }
  }, contestErrorMessages);

  return (
    <Section title={intl.formatMessage(messages.manage)}>
      <RowGroup>
        <MenuRow
          icon="edit"
          label={intl.formatMessage(editorMessages.editTitle)}
          onPress={() => navigation.navigate('ContestEditor', {contestId})}
        />
        <MenuRow
          icon="team"
          label={intl.formatMessage(membersMessages.title)}
          value={
            memberCount === undefined
              ? undefined
              : intl.formatNumber(memberCount)
          }
          onPress={() => navigation.navigate('ContestMembers', {contestId})}
        />
        <MenuRow
          icon="flag"
          label={intl.formatMessage(flaggedMessages.title)}
          onPress={() => navigation.navigate('FlaggedEntries', {contestId})}
        />
        <MenuRow
          icon="export"
          label={intl.formatMessage(messages.exportResults)}
          description={intl.formatMessage(messages.exportDescription)}
          disabled={isExporting}
          onPress={exportResults}
        />
        {contest.visibility === 'private' && (
          <MenuRow
            icon="key"
            label={intl.formatMessage(messages.replaceCode)}
            onPress={replaceCode}
          />
        )}
      </RowGroup>
    </Section>
  );
};
