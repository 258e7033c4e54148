import {useAppNavigation} from '../../navigation/hooks';
import {RegistrationForm} from './RegistrationForm';

export const ProductRegistration = () => {
  const navigation = useAppNavigation();
  return <RegistrationForm onRegistered={navigation.goBack} />;
};
