import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useStore } from 'zustand';

import { AccountNavigator } from './AccountNavigator';
import { SIGNED_OUT_ROUTES } from './routes';
import { Stack } from './Stack';
import { useLinkedRoute } from './useLinkedRoute';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { AccountContext } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { useTheme } from '../theme/ThemeProvider';

function createNavigationTheme({ colors, isDark }) {
  const { accent, background, border, text } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, notification: accent, card: background, background, border, text },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const account = useStore(useRuntime().session.store, (session) => session.account);
  const [linkedRoute, clearLinkedRoute] = useLinkedRoute();

  // The key unmounts every screen, sheet and toast of one account before another is shown.
  return (
    <AccountContext key={account?.userId} value={account}>
      <NavigationContainer theme={createNavigationTheme(theme)}>
        <OverlayProvider>
          {account ? (
            <AccountNavigator linkedRoute={linkedRoute} onLinkOpened={clearLinkedRoute} />
          ) : (
            <Stack routes={SIGNED_OUT_ROUTES} />
          )}
        </OverlayProvider>
      </NavigationContainer>
    </AccountContext>
  );
}
