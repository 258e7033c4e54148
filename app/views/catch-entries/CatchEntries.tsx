import type {Database} from '@nozbe/watermelondb';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {RowGroup} from '../../components/rows/RowGroup';
import {useSpeciesByCode} from '../../components/species/SpeciesProvider';
import type {LocalCatch} from '../../database/catches/localCatch';
import {
  observeCatchEntries,
  observeContests,
} from '../../database/tables/contests';
import {useAppNavigation} from '../../navigation/hooks';
import {useDatabaseQuery} from '../../session/queryHooks';
import {useNowMs} from '../contests/useNowMs';
import {useSyncWhenVisible} from '../contests/useSyncWhenVisible';
import {EntryRow} from './EntryRow';
import {getEntryState, isContestRelevant} from './entryState';
import {messages} from './messages';

interface CatchEntriesProps {
  fish: LocalCatch;
}

/** Lists the angler's contests, each with this catch's entry or the reason that it cannot enter. */
export const CatchEntries = ({fish}: CatchEntriesProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const species = useSpeciesByCode().get(fish.speciesCode ?? '');
  const {data: allContests} = useDatabaseQuery(observeContests);
  const {data: entries} = useDatabaseQuery(
    useCallback(
      (database: Database) => observeCatchEntries(database, fish.id),
      [fish.id],
    ),
  );
  const contests = allContests?.filter(contest =>
    isContestRelevant(contest, fish.capturedAt, nowMs),
  );
  useSyncWhenVisible(contests !== undefined && contests.length > 0);

  if (!contests || !entries) {
    return null;
  }
  const title = intl.formatMessage(messages.title);
  if (contests.length === 0) {
    return (
      <Section
        title={title}
        description={intl.formatMessage(messages.noContests)}>
        <Button
          variant="secondary"
          icon="trophy"
          label={intl.formatMessage(messages.findContest)}
          onPress={() => navigation.popTo('Tabs', {screen: 'Contests'})}
        />
      </Section>
    );
  }

  const candidate = {...fish, recordLengthMm: species?.recordLengthMm ?? null};
  const rows = contests
    .map(contest => {
      const entry = entries.find(({contestId}) => contestId === contest.id);
      return {contest, state: getEntryState(contest, candidate, entry, nowMs)};
    })
    .sort(
      (left, right) =>
        Number(left.state.status === 'ineligible') -
          Number(right.state.status === 'ineligible') ||
        left.contest.name.localeCompare(right.contest.name),
    );

  return (
    <Section
      title={title}
      description={intl.formatMessage(messages.explanation)}>
      <RowGroup>
        {rows.map(({contest, state}) => (
          <EntryRow
            key={contest.id}
            contest={contest}
            catchId={fish.id}
            state={state}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
