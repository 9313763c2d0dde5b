import { ListRow } from '../../components/lists/ListRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePreference } from '../../hooks/usePreference';

export function NotificationsRow({ onPress }) {
  const [permission] = useNotificationPermission();
  const [shouldNotifySaves] = usePreference('shouldNotifySaves');
  const [shouldNotifyNotes] = usePreference('shouldNotifyNotes');
  const [shouldNotifyReplies] = usePreference('shouldNotifyReplies');
  const hasEnabledType = shouldNotifySaves || shouldNotifyNotes || shouldNotifyReplies;
  const stateLabel = permission === 'granted' && hasEnabledType ? 'On' : 'Off';

  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      value={permission && stateLabel}
      onPress={onPress}
    />
  );
}
