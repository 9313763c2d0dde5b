import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { TabHeader } from '../../components/layout/TabHeader';
import { SyncStatusPill } from '../../components/status/SyncStatusPill';
import { formatCount } from '../../domain/formatCount';
import { useTablesWhileFocused } from '../../hooks/useTablesWhileFocused';
import { selectLibraryItems } from '../../store/library';
import { hasPulledOwnRows, listLiveRows } from '../../store/selectors';

const TITLE_PROPS = { title: 'Your library.', accent: 'library.' };

export function SavesHeader() {
  const saveCount = useTablesWhileFocused((tables) => selectLibraryItems(tables).saves.length);
  const isCountKnown = useTablesWhileFocused((tables) => hasPulledOwnRows(tables, 'items'));

  return (
    <TabHeader
      {...TITLE_PROPS}
      label={isCountKnown || saveCount > 0 ? formatCount(saveCount, 'save') : 'Welcome'}
      labelTrailing={<SyncStatusPill />}
    />
  );
}

export function CollectionsHeader() {
  const navigation = useNavigation();
  const collectionCount = useTablesWhileFocused(
    (tables) => listLiveRows(tables.collections).length,
  );

  return (
    <TabHeader
      {...TITLE_PROPS}
      label={formatCount(collectionCount, 'collection')}
      trailing={
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label="New"
          aria-label="New collection"
          onPress={() => navigation.navigate('EditCollection', {})}
        />
      }
    />
  );
}

export function SelectionHeader({ selectedCount, onCancel }) {
  return (
    <TabHeader
      label="Tap saves to select more"
      title={`${selectedCount} selected.`}
      accent="selected."
      trailing={<IconButton icon="close" label="Cancel selection" onPress={onCancel} />}
    />
  );
}
