import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../theme/metrics';

// By default the list holds its rows in place, which would leave a new first row above the viewport.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** A top bar with `actions` above a newest-first list that starts with `header`. */
export function ListScreen({ actions, header, ...listProps }) {
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <TopBar trailing={actions} />
      <FlashList
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        contentContainerStyle={{ paddingBottom, paddingHorizontal: SPACING.screen }}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.lg, paddingTop: SPACING.md },
});
