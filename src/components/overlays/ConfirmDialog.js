import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Overlay } from './Overlay';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DURATIONS_MS } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';
import { Headline } from '../text/Headline';

const ENTERING = FadeIn.duration(DURATIONS_MS.fast);

/** The dialog behind useConfirm. `onChoose` receives 'confirm', 'secondary' or null. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  secondaryLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onChoose,
}) {
  const styles = useStyles(createStyles);
  const [isEnabled, setIsEnabled] = useState(false);
  useAnnouncement(title);

  // The second press of a double tap on the opening control can land on one of the buttons.
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEnabled(true), DURATIONS_MS.doubleTap);
    return () => clearTimeout(timeoutId);
  }, []);

  // `disabled` ignores presses without the dimmed look of `isDisabled`.
  function renderButton(label, variant, choice) {
    return (
      <Button
        label={label}
        variant={variant}
        disabled={!isEnabled}
        onPress={() => onChoose(choice)}
      />
    );
  }

  return (
    <Overlay onDismiss={() => onChoose(null)}>
      <View style={styles.container}>
        <Animated.View
          role="alertdialog"
          aria-label={title}
          entering={ENTERING}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Headline variant="section">{title}</Headline>
            {Boolean(message) && <AppText tone="secondary">{message}</AppText>}
            <View style={styles.buttons}>
              {renderButton(confirmLabel, isDestructive ? 'danger' : 'primary', 'confirm')}
              {secondaryLabel && renderButton(secondaryLabel, 'secondary', 'secondary')}
              {renderButton(cancelLabel, 'secondary', null)}
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    container: {
      alignItems: 'center',
      flex: 1,
      justifyContent: 'center',
      padding: spacing.screen,
      pointerEvents: 'box-none',
    },
    dialog: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.sheet,
      borderWidth: sizes.hairline,
      maxHeight: '88%',
      maxWidth: 360,
      overflow: 'hidden',
      width: '100%',
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    buttons: { gap: spacing.sm, marginTop: spacing.md },
  };
}
