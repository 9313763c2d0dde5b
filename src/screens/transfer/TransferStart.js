import { StyleSheet } from 'react-native';

import { ExportContents } from './ExportContents';
import { ImportGuide } from './ImportGuide';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { Banner } from '../../components/status/Banner';
import { useTables } from '../../hooks/useAccount';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { listLiveRows } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';

const DIRECTION_OPTIONS = [
  { value: 'import', label: 'Import' },
  { value: 'export', label: 'Export' },
];
const HEADINGS = {
  import: { title: 'Bring it all in.', accent: 'in.' },
  export: { title: 'Yours to keep.', accent: 'keep.' },
};

function selectIsLibraryEmpty({ items, collections, notes }) {
  return [items, collections, notes].every((table) => listLiveRows(table).length === 0);
}

export function TransferStart({ direction, onDirectionChange, actions }) {
  const { isRestoring } = useSyncStatus();
  const isLibraryEmpty = useTables(selectIsLibraryEmpty);
  const isImport = direction === 'import';

  const footer = isImport ? (
    <Button label="Choose a file" icon="document-outline" onPress={actions.chooseFile} />
  ) : (
    <Button
      label="Export everything"
      icon="share-outline"
      isDisabled={isLibraryEmpty}
      onPress={actions.exportArchive}
    />
  );

  return (
    <ScrollScreen header={<TopBar />} footer={footer} contentStyle={styles.content}>
      <ScreenIntro label="Import and export" {...HEADINGS[direction]} />
      <SegmentedControl
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={onDirectionChange}
      />
      {isRestoring && (
        <Banner
          tone="warning"
          title="Your library is still downloading"
          message="Until it’s all on this phone, an import can’t spot every repeat and an export won’t be complete."
        />
      )}
      {isImport ? (
        <ImportGuide onUndo={actions.confirmUndo} />
      ) : (
        <ExportContents isLibraryEmpty={isLibraryEmpty} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.md },
});
