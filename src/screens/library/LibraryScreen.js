import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CollectionsHeader, SavesHeader, SelectionHeader } from './LibraryHeader';
import { SavesView } from './SavesView';
import { SelectionToolbar } from './SelectionToolbar';
import { useItemSelection } from './useItemSelection';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { SPACING } from '../../theme/metrics';
import { CollectionList } from '../collections/CollectionList';

const SEGMENT_OPTIONS = [
  { value: 'saves', label: 'Saves' },
  { value: 'collections', label: 'Collections' },
];

export function LibraryScreen() {
  const [segment, setSegment] = useState('saves');
  const selection = useItemSelection();
  const { isActive: isSelecting, selectedItems, clearSelection } = selection;
  const SegmentHeader = segment === 'saves' ? SavesHeader : CollectionsHeader;

  function selectSegment(nextSegment) {
    clearSelection();
    setSegment(nextSegment);
  }

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader selectedCount={selectedItems.length} onCancel={clearSelection} />
      ) : (
        <SegmentHeader />
      )}
      <SegmentedControl
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={selectSegment}
        style={styles.segments}
      />
      {segment === 'saves' ? <SavesView selection={selection} /> : <CollectionList />}
      {isSelecting && <SelectionToolbar items={selectedItems} onDone={clearSelection} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginBottom: SPACING.md, marginHorizontal: SPACING.screen },
});
