import { StyleSheet } from 'react-native';

import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { Banner } from '../../components/status/Banner';
import { AppText } from '../../components/text/AppText';
import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePreference } from '../../hooks/usePreference';
import { useDevice } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';

const SWITCH_ROWS = {
  shouldNotifySaves: {
    icon: 'bookmark-outline',
    title: 'New saves',
    subtitle: 'From people you follow',
  },
  shouldNotifyNotes: {
    icon: 'document-text-outline',
    title: 'New notes',
    subtitle: 'From people you follow',
  },
  shouldNotifyReplies: {
    icon: 'chatbubbles-outline',
    title: 'Replies',
    subtitle: 'In your conversations',
  },
};

function PreferenceSwitch({ preferenceName, ...rowProps }) {
  const [isEnabled, storePreference] = usePreference(preferenceName);
  const [changePreference] = useAction(storePreference);
  return <SwitchRow value={isEnabled} onValueChange={changePreference} {...rowProps} />;
}

function PermissionBanner({ permission, onRequest }) {
  const { system } = useDevice();
  const [openSettings] = useAction(() => system.openSettings());

  if (permission === 'askable') {
    return (
      <Banner
        tone="accent"
        icon="notifications-off-outline"
        title="Notifications are off"
        message="Findling needs your permission to show them."
        action={{ label: 'Allow notifications', onPress: onRequest }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Turn them on for Findling in this phone’s settings."
      action={{ label: 'Open Settings', onPress: openSettings }}
    />
  );
}

export function NotificationSettingsScreen() {
  const [permission, requestPermission] = useNotificationPermission();
  const isPermissionMissing = permission === 'askable' || permission === 'blocked';

  return (
    <ScrollScreen header={<TopBar />} contentStyle={styles.content}>
      <ScreenIntro label="On this phone" title="Your notifications." accent="notifications.">
        Choose what’s worth a tap on the shoulder.
      </ScreenIntro>
      {isPermissionMissing && (
        <PermissionBanner permission={permission} onRequest={requestPermission} />
      )}
      <ListGroup title="Tell me about">
        {Object.entries(SWITCH_ROWS).map(([preferenceName, rowProps]) => (
          <PreferenceSwitch
            key={preferenceName}
            preferenceName={preferenceName}
            isDisabled={isPermissionMissing}
            {...rowProps}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" tone="muted">
        While Findling isn’t open, your phone decides when it may check for news, so a notification
        can come late.
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.md },
});
