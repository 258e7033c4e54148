import {finishOnboarding} from '../../store/account';
import {useAppDispatch} from '../../store/hooks';
import {RegistrationForm} from './RegistrationForm';

/** Product Registration as a new account's first screen, where it can be skipped. */
export const Onboarding = () => {
  const dispatch = useAppDispatch();
  const openJournal = () => dispatch(finishOnboarding());
  return <RegistrationForm onRegistered={openJournal} onSkip={openJournal} />;
};
