import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { ItemPickerSheet } from '../../components/items/ItemPickerSheet';
import { ItemRow } from '../../components/items/ItemRow';
import { Card } from '../../components/layout/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { KIND_LABELS } from '../../theme/kinds';
import { SPACING } from '../../theme/metrics';

/** The note's linked `item`, or a row that picks one. `onChange` receives an item id or null. */
export function LinkedItemField({ item, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    setIsPickerOpen(true);
  }

  return (
    <>
      {item ? (
        <Card isPadded={false} style={styles.card}>
          <ItemRow
            item={item}
            label={`Change the linked save, ${item.title}`}
            thumbnailSize={48}
            meta={`${KIND_LABELS[item.kind]}${item.isPrivate ? ' · Private' : ''}`}
            comment={null}
            hasDivider={false}
            onPress={openPicker}
            trailing={
              <IconButton
                variant="plain"
                icon="close-circle"
                label="Remove the linked save"
                onPress={() => onChange(null)}
              />
            }
          />
        </Card>
      ) : (
        <ListGroup>
          <ListRow
            icon="bookmark-outline"
            title="Link a save"
            value="Optional"
            onPress={openPicker}
          />
        </ListGroup>
      )}
      <ItemPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={([itemId]) => onChange(itemId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.md },
});
