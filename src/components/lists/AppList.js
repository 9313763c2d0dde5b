import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

/**
 * A FlashList that fills its parent. With `isPositionMaintained`, the visible rows stay in place when
 * rows are added above them, which would leave a new first row outside the viewport.
 */
export function AppList({ isPositionMaintained = false, ...listProps }) {
  // On a phone, FlashList 2.0 adds its own offset in its parent to the scroll offset, and then
  // recycles rows that are still visible. The container makes that offset 0.
  return (
    <View style={styles.container}>
      <FlashList
        maintainVisibleContentPosition={{ disabled: !isPositionMaintained }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
