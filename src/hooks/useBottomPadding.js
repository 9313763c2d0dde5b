import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';

/** The padding under content at the bottom edge, with or without a home indicator. */
export function useBottomPadding() {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
}
