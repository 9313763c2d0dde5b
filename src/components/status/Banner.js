import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../graphics/Icon';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { joinTextContent } from '../text/joinTextContent';

const TONE_ICONS = {
  muted: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** An inline notice. `action` is `{ label, onPress }`. Screen readers announce the tone 'danger'. */
export function Banner({
  title,
  message,
  tone = 'muted',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  style,
}) {
  const isError = tone === 'danger';
  useAnnouncement(isError ? joinTextContent([title, message]) : null);

  return (
    <Card style={[styles.banner, style]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        {Boolean(title) && <AppText variant="button">{title}</AppText>}
        <AppText
          role={isError ? 'alert' : undefined}
          variant="caption"
          tone={title ? 'secondary' : 'primary'}
        >
          {message}
        </AppText>
        {action && <Button variant="text" size="small" style={styles.action} {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Card>
  );
}

// The negative margins let the 44 pt targets overlap the card's padding.
const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs, paddingTop: 1 },
  action: {
    alignSelf: 'flex-start',
    marginBottom: -SPACING.md,
    marginLeft: -SPACING.sm,
    marginTop: -SPACING.sm,
  },
  dismiss: { margin: -SPACING.md },
});
