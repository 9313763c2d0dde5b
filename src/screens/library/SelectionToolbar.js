import { useState } from 'react';
import { View } from 'react-native';

import { CollectItemsSheet } from '../../components/collections/CollectItemsSheet';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/graphics/Icon';
import { useDeleteItems } from '../../components/items/useDeleteItems';
import { AppText } from '../../components/text/AppText';
import { FontScaleLimit } from '../../components/text/FontScaleLimit';
import { formatCount } from '../../domain/formatCount';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { updateItems } from '../../store/items';
import { useStyles } from '../../theme/useStyles';

/** The actions on the selected `items`. `onDone` is called after each one. */
export function SelectionToolbar({ items, onDone }) {
  const styles = useStyles(createStyles);
  const account = useAccount();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const deleteItemsWithUndo = useDeleteItems();
  const itemIds = items.map((item) => item.id);
  const countText = formatCount(items.length, 'save');

  const [setPrivacy] = useAction(async (isPrivate) => {
    await updateItems(account, itemIds, { isPrivate });
    showToast({ message: `Made ${countText} ${isPrivate ? 'private' : 'visible to followers'}` });
    onDone();
  });

  async function confirmVisibility() {
    const choice = await requestConfirmation({
      title: `Show ${countText} to followers?`,
      message: 'Everyone who follows you will be able to see what you selected.',
      confirmLabel: 'Show to followers',
    });
    if (choice === 'confirm') await setPrivacy(false);
  }

  const [deleteSelection] = useAction(async () => {
    await deleteItemsWithUndo(itemIds);
    onDone();
  });

  return (
    <View role="toolbar" style={styles.toolbar}>
      <CollectButton itemIds={itemIds} onCollected={onDone} />
      {items.every((item) => item.isPrivate) ? (
        <ToolbarButton label="Make visible" icon="people-outline" onPress={confirmVisibility} />
      ) : (
        <ToolbarButton
          label="Make private"
          icon="lock-closed-outline"
          onPress={() => setPrivacy(true)}
        />
      )}
      <ToolbarButton label="Delete" icon="trash-outline" tone="danger" onPress={deleteSelection} />
    </View>
  );
}

/** Calls `onCollected` only if the sheet changed a collection, so a dismissal keeps the selection. */
function CollectButton({ itemIds, onCollected }) {
  const { database } = useAccount();
  const [collectionsAtOpen, setCollectionsAtOpen] = useState(null);

  function closeSheet() {
    setCollectionsAtOpen(null);
    if (database.getTables().collections !== collectionsAtOpen) onCollected();
  }

  return (
    <>
      <ToolbarButton
        label="Collect"
        icon="albums-outline"
        onPress={() => setCollectionsAtOpen(database.getTables().collections)}
      />
      <CollectItemsSheet
        isOpen={collectionsAtOpen !== null}
        itemIds={itemIds}
        onClose={closeSheet}
      />
    </>
  );
}

function ToolbarButton({ label, icon, tone = 'primary', onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone={tone} />
      <FontScaleLimit>
        <AppText variant="caption" weight="semibold" tone={tone} isCentered>
          {label}
        </AppText>
      </FontScaleLimit>
    </Touchable>
  );
}

function createStyles({ colors, sizes, spacing }) {
  return {
    toolbar: {
      backgroundColor: colors.surface,
      borderTopColor: colors.borderStrong,
      borderTopWidth: sizes.hairline,
      flexDirection: 'row',
      paddingHorizontal: spacing.sm,
    },
    button: { alignItems: 'center', flex: 1, gap: spacing.xxs, paddingVertical: 10 },
  };
}
