import {AccountLoader} from '../settings/AccountLoader';
import {ProfileForm} from './ProfileForm';

export const Profile = () => (
  <AccountLoader>{account => <ProfileForm account={account} />}</AccountLoader>
);
