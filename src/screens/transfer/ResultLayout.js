import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SectionHeader } from '../../components/SectionHeader';
import { TopBar } from '../../components/TopBar';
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
