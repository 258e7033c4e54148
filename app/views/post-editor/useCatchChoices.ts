import {useMemo, useState} from 'react';
import {useJournal} from '../../session/queryHooks';

/** Pages the measured catches. Those chosen before the filter was set come first, so that none is published unseen. */
export const useCatchChoices = (chosenIds: string[]) => {
  const [{speciesCodes, pinnedIds}, setFilter] = useState({
    speciesCodes: [] as string[],
    pinnedIds: chosenIds,
  });
  const {data: pinnedPage} = useJournal({catchIds: pinnedIds});
  const {
    data: page,
    error,
    retry,
    loadMore,
  } = useJournal({isMeasured: true, speciesCodes});

  const catches = useMemo(
    () =>
      page &&
      pinnedPage && [
        ...pinnedPage.catches.filter(({id}) => pinnedIds.includes(id)),
        ...page.catches.filter(({id}) => !pinnedIds.includes(id)),
      ],
    [page, pinnedPage, pinnedIds],
  );

  const setSpeciesCodes = (codes: string[]) =>
    setFilter({speciesCodes: codes, pinnedIds: chosenIds});

  return {catches, error, retry, loadMore, speciesCodes, setSpeciesCodes};
};
