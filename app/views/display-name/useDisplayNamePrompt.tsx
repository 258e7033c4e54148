import {useState} from 'react';
import {ownAccountTable} from '../../database/tables/ownAccount';
import {useAccountContext} from '../../session/hooks';
import {DisplayNameDialog} from './DisplayNameDialog';

interface NameRequest {
  resolve: (hasName: boolean) => void;
}

/**
 * Render displayNamePrompt, and await requireDisplayName before anything that
 * shows the angler to others. It resolves to false if they decline to choose a name.
 */
export const useDisplayNamePrompt = () => {
  const {accountId, database} = useAccountContext();
  const [request, setRequest] = useState<NameRequest | null>(null);

  const requireDisplayName = async (): Promise<boolean> => {
    const account = await ownAccountTable.find(database, accountId);
    if (account?.displayName) {
      return true;
    }
    return new Promise(resolve => setRequest({resolve}));
  };

  const displayNamePrompt = request && (
    <DisplayNameDialog
      onClose={isSaved => {
        setRequest(null);
        request.resolve(isSaved);
      }}
    />
  );

  return {requireDisplayName, displayNamePrompt};
};
