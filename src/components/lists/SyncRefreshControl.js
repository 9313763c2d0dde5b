import pTimeout from 'p-timeout';
import { RefreshControl } from 'react-native';

import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_SPINNER_DURATION_MS = 5000;

/** Pull to refresh, which runs a sync. A long sync continues after the spinner has gone. */
export function SyncRefreshControl(refreshControlProps) {
  const { colors } = useTheme();
  const { sync } = useAccount();
  const [runSync, isSyncing] = useAction(() =>
    pTimeout(sync.syncNow(), { milliseconds: MAX_SPINNER_DURATION_MS, message: false }),
  );

  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={runSync}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...refreshControlProps}
    />
  );
}
