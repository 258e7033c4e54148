import type {LocalCatch} from '../../database/catches/localCatch';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAccountContext} from '../../session/hooks';
import {setCatchSpecies} from '../../sync/catches/editCatch';

/** Returns a function that sets the species; null is "Unknown". Choosing the current one is not an edit. */
export const useChooseSpecies = (fish: LocalCatch) => {
  const context = useAccountContext();
  const [chooseSpecies] = useAsyncAction(async (code: string | null) => {
    if (fish.needsSpecies || code !== fish.speciesCode) {
      await setCatchSpecies(context, fish.id, code);
    }
  });
  return chooseSpecies;
};
