import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Icon } from '../graphics/Icon';
import { Stamp } from '../graphics/Stamp';
import { AppText } from '../text/AppText';
import { Headline } from '../text/Headline';

const LAYOUTS = {
  regular: { stampSize: 168, titleVariant: 'section', messageVariant: 'body', buttonSize: 'large' },
  compact: { stampSize: 80, titleVariant: 'title', messageVariant: 'caption', buttonSize: 'small' },
};
const SHORT_WINDOW_STAMP_SIZE = 128;

/** Says why there is nothing to show and offers the next step. `action` holds Button props. */
export function EmptyState({
  title,
  accent,
  message,
  icon,
  isCompact = false,
  stampText = isCompact ? 'Keep what you find' : 'Findling · Keep what you find · No. 000',
  action,
  style,
  children,
}) {
  const { stampSize, titleVariant, messageVariant, buttonSize } = isCompact
    ? LAYOUTS.compact
    : LAYOUTS.regular;
  const size = useIsShortWindow() ? Math.min(stampSize, SHORT_WINDOW_STAMP_SIZE) : stampSize;

  return (
    <View style={[styles.container, isCompact ? styles.compact : styles.regular, style]}>
      <Stamp text={stampText} size={size}>
        {icon && <Icon name={icon} size={size * 0.3} tone="accent" />}
      </Stamp>
      <View style={[styles.texts, isCompact && styles.compactTexts]}>
        <Headline variant={titleVariant} accent={accent} isCentered>
          {title}
        </Headline>
        {Boolean(message) && (
          <AppText variant={messageVariant} tone="secondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="secondary" size={buttonSize} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  regular: { flexGrow: 1, gap: 26, paddingBottom: 104, paddingTop: SPACING.xl },
  compact: { gap: SPACING.lg, paddingVertical: SPACING.xl },
  texts: { gap: SPACING.sm, maxWidth: 320, width: '100%' },
  compactTexts: { gap: SPACING.xs },
});
