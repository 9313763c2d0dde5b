import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import {
  ACCOUNT_LOADING_ROUTES,
  HANDLE_SETUP_ROUTES,
  SIGNED_IN_ROUTES,
  SIGNED_OUT_ROUTES,
} from './routes';
import { Stack } from './Stack';
import { useDismissOverlays } from '../components/overlays/Overlay';
import { useAccount, useTables } from '../hooks/useAccount';

function useAccountRoutes() {
  const { sync, userId } = useAccount();
  const hasProfile = useTables((tables) => tables.profile.has(userId));

  return useStore(sync.store, ({ isAuthenticated, isProfileMissing }) => {
    if (hasProfile) return SIGNED_IN_ROUTES;
    // The session record can outlive a reinstall on iOS, which erases everything else.
    if (isAuthenticated === false) return SIGNED_OUT_ROUTES;
    return isProfileMissing ? HANDLE_SETUP_ROUTES : ACCOUNT_LOADING_ROUTES;
  });
}

/** The screens of an open account. `linkedRoute` is opened once the user has a profile. */
export function AccountNavigator({ linkedRoute, onLinkOpened }) {
  const navigation = useNavigation();
  const routes = useAccountRoutes();
  const dismissOverlays = useDismissOverlays();

  useEffect(() => {
    if (!linkedRoute || routes !== SIGNED_IN_ROUTES) return;
    dismissOverlays();
    navigation.navigate(linkedRoute.name, linkedRoute.params, { pop: linkedRoute.name === 'Tabs' });
    onLinkOpened();
  }, [dismissOverlays, linkedRoute, navigation, onLinkOpened, routes]);

  return <Stack routes={routes} />;
}
