import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { describeSyncStatus } from '../../domain/syncStatus';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useStyles } from '../../theme/useStyles';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';

function selectTone(status) {
  if (status.failedCount > 0 || status.blockingError) return 'danger';
  if (status.isOffline && status.pendingCount === 0) return 'muted';
  if (status.pendingCount > 0 || status.isSessionExpired || status.isRestoring) return 'warning';
  return 'success';
}

/** "Synced" or "Offline · Pending 1" in a pill that opens the SyncStatus screen. */
export function SyncStatusPill() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const status = useSyncStatus();
  // Three parts do not fit on one line at a width of 320 pt.
  const shortLabel =
    status.failedCount > 0 ? describeSyncStatus({ ...status, pendingCount: 0 }) : status.label;

  return (
    <Touchable
      label={`Sync status: ${status.label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <View style={styles.pill}>
        <View style={[styles.dot, styles[selectTone(status)]]} />
        <AppText variant="label" tone="secondary" style={styles.label}>
          {shortLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    target: { flexShrink: 1, justifyContent: 'center', paddingVertical: spacing.sm },
    pill: {
      alignItems: 'center',
      borderColor: colors.borderStrong,
      borderRadius: radii.card,
      borderWidth: sizes.hairline,
      flexDirection: 'row',
      gap: 6,
      paddingHorizontal: 10,
      paddingVertical: 6,
    },
    label: { flexShrink: 1, letterSpacing: 0.7 },
    dot: { borderRadius: radii.full, height: 6, width: 6 },
    success: { backgroundColor: colors.success },
    warning: { backgroundColor: colors.warning },
    danger: { backgroundColor: colors.danger },
    muted: { backgroundColor: colors.textMuted },
  };
}
