import { StyleSheet } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { AppList } from '../../components/lists/AppList';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../theme/metrics';

/** A top bar with `actions` above a newest-first list that starts with `header`. */
export function ListScreen({ actions, header, ...listProps }) {
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <TopBar trailing={actions} />
      <AppList
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={{ paddingBottom, paddingHorizontal: SPACING.screen }}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.lg, paddingTop: SPACING.md },
});
