import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { SPACING } from '../../theme/metrics';

/** A top bar and a fixed `control` above a list of people. */
export function PeopleScreenLayout({ control, children, ...topBarProps }) {
  return (
    <Screen>
      <TopBar {...topBarProps} />
      <View style={styles.control}>{control}</View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
});
