import { ActionMenu } from '../../components/overlays/ActionMenu';
import { isHiddenEntry } from '../../domain/collections';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { updateItems } from '../../store/items';

/** The actions of the entry with `itemId`. It is closed while `items` has no such entry. */
export function EntryMenu({ collection, items, itemId, onMove, onRemove, onClose }) {
  const account = useAccount();
  const [shareItem] = useAction((id) => updateItems(account, [id], { isPrivate: false }));
  const index = items.findIndex((item) => item.id === itemId);
  const lastIndex = items.length - 1;

  function buildMoveAction(label, icon, toIndex) {
    return { label, icon, onPress: () => onMove(index, toIndex) };
  }

  if (index === -1) return null;
  return (
    <ActionMenu
      isOpen
      title={items[index].title}
      actions={[
        index > 1 && buildMoveAction('Move to top', 'arrow-up-circle-outline', 0),
        index > 0 && buildMoveAction('Move up', 'arrow-up', index - 1),
        index < lastIndex && buildMoveAction('Move down', 'arrow-down', index + 1),
        index < lastIndex - 1 &&
          buildMoveAction('Move to bottom', 'arrow-down-circle-outline', lastIndex),
        isHiddenEntry(collection, items[index]) && {
          label: 'Show to followers',
          subtitle: 'This save stops being private',
          icon: 'lock-open-outline',
          onPress: () => shareItem(itemId),
        },
        {
          label: 'Remove from collection',
          subtitle: 'It stays in your library',
          icon: 'remove-circle-outline',
          isDestructive: true,
          onPress: () => onRemove(itemId),
        },
      ]}
      onClose={onClose}
    />
  );
}
