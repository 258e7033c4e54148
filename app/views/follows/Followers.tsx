import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {TopTabs} from '../../components/TopTabs';
import {AnglerList} from './AnglerList';
import {messages} from './messages';
import {RequestsRow} from './RequestsRow';

const TAB_LISTS = ['followers', 'following', 'blocked'] as const;

type TabList = (typeof TAB_LISTS)[number];

export const Followers = () => {
  const intl = useIntl();
  const [list, setList] = useState<TabList>('followers');
  const tabs = TAB_LISTS.map(value => ({
    value,
    label: intl.formatMessage(messages[value]),
  }));

  return (
    <Screen scrollable={false}>
      <TopTabs<TabList> tabs={tabs} value={list} onChange={setList} />
      <AnglerList
        key={list}
        list={list}
        header={list === 'followers' && <RequestsRow />}
      />
    </Screen>
  );
};
