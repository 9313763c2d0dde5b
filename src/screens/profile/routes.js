import { AboutScreen } from './AboutScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { SyncStatusScreen } from './SyncStatusScreen';
import { LoginCodeScreen } from '../auth/LoginCodeScreen';

export const PROFILE_ROUTES = [
  { name: 'About', component: AboutScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'RenewSession', component: LoginCodeScreen, initialParams: { isRenewal: true } },
  { name: 'SyncStatus', component: SyncStatusScreen },
];
