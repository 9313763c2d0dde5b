import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';

/** A virtualized list for a Sheet with `hasList`. It takes FlatList's props. */
export function SheetList(listProps) {
  return (
    <BottomSheetFlatList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.screen },
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
