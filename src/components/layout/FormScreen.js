import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScrollScreen } from './ScrollScreen';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { SPACING } from '../../theme/metrics';

/** A ScrollScreen that keeps the focused field, its message and `footer` above the keyboard. */
export function FormScreen({ footer, ...scrollScreenProps }) {
  const [footerHeight, handleFooterLayout] = useLayoutHeight();

  return (
    <ScrollScreen
      ScrollComponent={KeyboardAwareScrollView}
      bottomOffset={(footer ? footerHeight : 0) + SPACING.xxl}
      keyboardDismissMode="interactive"
      footer={footer}
      onFooterLayout={handleFooterLayout}
      {...scrollScreenProps}
    />
  );
}
