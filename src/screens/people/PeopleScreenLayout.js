import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TopBar } from '../../components/layout/TopBar';
import { SPACING } from '../../theme/metrics';

/** A top bar, a ScreenIntro and a fixed `control` above a list of people. */
export function PeopleScreenLayout({ trailing, control, children, ...introProps }) {
  return (
    <Screen>
      <TopBar trailing={trailing} />
      <View style={styles.header}>
        <ScreenIntro {...introProps} />
        {control}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
  },
});
