import {useIntl} from 'react-intl';
import {useAccountContext} from '../../session/hooks';
import {createSignInMethodActions} from '../../sync/accounts/signInMethods';

export const useSignInMethodActions = () =>
  createSignInMethodActions(useAccountContext(), useIntl().locale);
