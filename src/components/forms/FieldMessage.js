import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../graphics/Icon';
import { AppText } from '../text/AppText';

const TONE_ICONS = { danger: 'alert-circle-outline', success: 'checkmark-circle' };

/** The line under a field. Screen readers announce the tones 'danger' and 'success'. */
export function FieldMessage({ message, tone = 'danger', style }) {
  const icon = TONE_ICONS[tone];
  useAnnouncement(icon ? message : null);

  return (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} size={16} tone={tone} style={styles.icon} />}
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        variant="caption"
        tone={tone}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
