import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {useToast} from '../components/dialogs/ToastProvider';
import {SpeciesProvider} from '../components/species/SpeciesProvider';
import {useAccount} from '../session/queryHooks';
import {selectHasFinishedOnboarding} from '../store/account';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {setUnitSystem} from '../store/preferences';
import {AccountListeners} from '../views/settings/AccountListeners';
import {SIGN_IN_LINK_PATH} from '../views/sign-in/useSignInLink';
import {TripProvider} from '../views/trip/TripProvider';
import {useIncomingLink} from './IncomingLinkProvider';
import {messages} from './messages';
import {RootStack} from './RootStack';

/** Copies the account's units to the store, so that a change on another phone applies here. */
const useAccountUnits = () => {
  const dispatch = useAppDispatch();
  const units = useAccount().data?.units;
  useEffect(() => {
    if (units) {
      dispatch(setUnitSystem(units));
    }
  }, [units, dispatch]);
};

interface SignedInAppProps {
  isNewAccount: boolean;
}

export const SignedInApp = ({isNewAccount}: SignedInAppProps) => {
  const intl = useIntl();
  const showToast = useToast();
  const hasFinishedOnboarding = useAppSelector(selectHasFinishedOnboarding);
  const isOnboarding = isNewAccount && !hasFinishedOnboarding;
  useAccountUnits();

  // Following the link would let its sender switch this phone to the sender's account.
  useIncomingLink(SIGN_IN_LINK_PATH, () =>
    showToast(intl.formatMessage(messages.alreadySignedIn), 'error'),
  );

  return (
    <SpeciesProvider>
      <TripProvider>
        <AccountListeners />
        <RootStack phase={isOnboarding ? 'onboarding' : 'signedIn'} />
      </TripProvider>
    </SpeciesProvider>
  );
};
