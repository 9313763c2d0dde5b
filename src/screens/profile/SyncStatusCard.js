import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/graphics/Icon';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { describeError } from '../../domain/errors';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SPACING } from '../../theme/metrics';

function explainStatus({ isOffline, isSessionExpired, blockingError, failedCount, pendingCount }) {
  if (failedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      message: 'Some changes couldn’t be backed up',
    };
  }
  if (isOffline) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'muted',
      message: 'Keep saving. It all syncs once you’re online',
    };
  }
  if (isSessionExpired) {
    return {
      icon: 'key-outline',
      tone: 'warning',
      message: 'Your session has ended. Nothing is lost: sign in again to sync',
    };
  }
  if (blockingError) {
    return { icon: 'warning-outline', tone: 'warning', message: describeError(blockingError) };
  }
  if (pendingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      tone: 'warning',
      message: 'Backing up your latest changes',
    };
  }
  return {
    icon: 'cloud-done-outline',
    tone: 'success',
    message: 'Everything on this phone is backed up',
  };
}

export function SyncStatusCard({ onPress }) {
  const status = useSyncStatus();
  const { icon, tone, message } = explainStatus(status);

  return (
    <Card
      accessible
      accessibilityHint={message}
      onPress={onPress}
      label={`Sync status: ${status.label}`}
      style={styles.card}
    >
      <Icon name={icon} tone={tone} size={24} />
      <View style={styles.texts}>
        <AppText variant="title">{status.label}</AppText>
        <AppText variant="caption" tone="secondary">
          {message}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
