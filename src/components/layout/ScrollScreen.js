import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../theme/metrics';

/** A screen whose content scrolls between a fixed `header` and a fixed `footer`. */
export function ScrollScreen({
  header,
  footer,
  edges,
  isPadded = true,
  contentStyle,
  onFooterLayout,
  ScrollComponent = ScrollView,
  ...scrollViewProps
}) {
  const bottomPadding = useBottomPadding();
  const paddingBottom = footer ? SPACING.lg : bottomPadding;

  return (
    <Screen edges={edges}>
      {header}
      <ScrollComponent
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isPadded && styles.padded,
          { paddingBottom },
          contentStyle,
        ]}
        {...scrollViewProps}
      />
      {footer && (
        <ScreenFooter hasFade onLayout={onFooterLayout}>
          {footer}
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: SPACING.screen },
});
