import type {ContestRole} from '@tailspan/core/contests/contest';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Screen} from '../../components/Screen';
import {TopTabs} from '../../components/TopTabs';
import {observeContests} from '../../database/tables/contests';
import {useAppNavigation} from '../../navigation/hooks';
import {useDatabaseQuery} from '../../session/queryHooks';
import {messages} from './messages';
import {OwnContests} from './OwnContests';
import {PublicContests} from './PublicContests';
import {useSyncWhenVisible} from './useSyncWhenVisible';

type ContestsTab = ContestRole | 'public';

export const Contests = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const contestsQuery = useDatabaseQuery(observeContests);
  const [chosenTab, setChosenTab] = useState<ContestsTab | null>(null);
  useSyncWhenVisible();

  const roles = contestsQuery.data?.map(({role}) => role) ?? [];
  const hasOnlyJoined = roles.length > 0 && !roles.includes('organizer');
  const tab = chosenTab ?? (hasOnlyJoined ? 'member' : 'organizer');

  /** Selects the tab that is going to list the contest when the angler comes back. */
  const openForm = (
    routeName: 'JoinContest' | 'ContestEditor',
    role: ContestRole,
  ) => {
    setChosenTab(role);
    navigation.navigate(routeName);
  };

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={intl.formatMessage(messages.enterCode)}
        onPress={() => openForm('JoinContest', 'member')}
      />
      <Button
        icon="plus"
        label={intl.formatMessage(messages.create)}
        accessibilityLabel={intl.formatMessage(messages.createLabel)}
        onPress={() => openForm('ContestEditor', 'organizer')}
      />
    </ButtonRow>
  );

  return (
    <Screen scrollable={false} footer={footer}>
      <TopTabs<ContestsTab>
        tabs={[
          {value: 'organizer', label: intl.formatMessage(messages.mine)},
          {value: 'member', label: intl.formatMessage(messages.joined)},
          {value: 'public', label: intl.formatMessage(messages.public)},
        ]}
        value={tab}
        onChange={setChosenTab}
      />
      {tab === 'public' ? (
        <PublicContests />
      ) : (
        <OwnContests key={tab} contestRole={tab} query={contestsQuery} />
      )}
    </Screen>
  );
};
