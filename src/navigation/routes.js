import { TabNavigator } from './TabNavigator';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { HandleSetupScreen } from '../screens/auth/HandleSetupScreen';
import { LoginCodeScreen } from '../screens/auth/LoginCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { COLLECTIONS_ROUTES } from '../screens/collections/routes';
import { ITEM_ROUTES } from '../screens/item/routes';
import { MAP_ROUTES } from '../screens/map/routes';
import { NOTES_ROUTES } from '../screens/notes/routes';
import { PEOPLE_ROUTES } from '../screens/people/routes';
import { PROFILE_ROUTES } from '../screens/profile/routes';
import { TRANSFER_ROUTES } from '../screens/transfer/routes';

export const SIGNED_OUT_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'LoginCode', component: LoginCodeScreen },
];

export const ACCOUNT_LOADING_ROUTES = [{ name: 'AccountLoading', component: AccountLoadingScreen }];

export const HANDLE_SETUP_ROUTES = [{ name: 'HandleSetup', component: HandleSetupScreen }];

export const SIGNED_IN_ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  ...COLLECTIONS_ROUTES,
  ...ITEM_ROUTES,
  ...MAP_ROUTES,
  ...NOTES_ROUTES,
  ...PEOPLE_ROUTES,
  ...PROFILE_ROUTES,
  ...TRANSFER_ROUTES,
];
