import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { EmptyState } from '../../components/status/EmptyState';
import { ProgressBar } from '../../components/status/ProgressBar';
import { AppText } from '../../components/text/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/metrics';

const TASKS = {
  read: {
    icon: 'document-text-outline',
    title: 'Reading your file.',
    accent: 'file.',
    message: 'Nothing is saved until you’ve seen the preview.',
    stopLabel: 'Cancel',
  },
  import: {
    icon: 'download-outline',
    title: 'Moving in.',
    accent: 'in.',
    message: 'If this gets interrupted, choose the same file again to finish.',
    stopLabel: 'Stop',
  },
  undo: {
    icon: 'arrow-undo-outline',
    title: 'Undoing the import.',
    accent: 'import.',
    message: 'Everything you saved yourself stays.',
  },
  export: {
    icon: 'archive-outline',
    title: 'Packing up.',
    accent: 'up.',
    message: 'Photos that aren’t on this phone are downloaded first.',
    stopLabel: 'Cancel',
  },
};

export function TransferProgress({ taskName, progress, actions }) {
  const { stopLabel, ...emptyStateProps } = TASKS[taskName];
  useAnnouncement(emptyStateProps.title);

  return (
    <ScrollScreen header={<TopBar leading="none" />}>
      <EmptyState stampText="Findling · In transit" {...emptyStateProps}>
        <View style={styles.progress}>
          <ProgressBar progress={progress} label={emptyStateProps.title} />
          <AppText aria-hidden variant="label" isCentered>
            {Math.round(progress * 100)}%
          </AppText>
        </View>
        {/* In the footer, it would receive the second press of a double tap on Import. */}
        {stopLabel && (
          <Button variant="secondary" size="small" label={stopLabel} onPress={actions.closeStage} />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, maxWidth: 260, width: '100%' },
});
