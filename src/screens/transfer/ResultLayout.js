import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/layout/Divider';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { TopBar } from '../../components/layout/TopBar';
import { AppList } from '../../components/lists/AppList';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { AppText } from '../../components/text/AppText';
import { getBaseName } from '../../domain/import/fileNames';
import { SPACING } from '../../theme/metrics';

function renderOmission({ item: { title, reason, fileName, rowNumber } }) {
  return (
    <View accessible>
      <Divider />
      <View style={styles.omission}>
        <AppText weight="medium" numberOfLines={2}>
          {title || 'No title'}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {reason}
        </AppText>
        {Boolean(rowNumber) && (
          <AppText variant="label" numberOfLines={1} style={styles.location}>
            Row {rowNumber} · {getBaseName(fileName)}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** `children`, then a list of what was left out and why, which can have thousands of rows. */
export function ResultLayout({ omissionsTitle, omissions, footer, onClose, children }) {
  return (
    <Screen>
      <TopBar leading="close" onLeadingPress={onClose} />
      <AppList
        data={omissions}
        renderItem={renderOmission}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            {omissions.length > 0 && <SectionHeader title={omissionsTitle} />}
          </View>
        }
      />
      <ScreenFooter hasFade>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg, paddingHorizontal: SPACING.screen },
  header: { gap: SPACING.lg, paddingTop: SPACING.md },
  omission: { paddingVertical: SPACING.md },
  location: { paddingTop: SPACING.xs },
});
