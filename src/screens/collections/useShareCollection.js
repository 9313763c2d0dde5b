import { describePrivateItems, formatCollectionShareText } from '../../domain/collectionText';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useDevice } from '../../hooks/useRuntime';

/** Returns a function that shares the collection as text, and asks first if any item is private. */
export function useShareCollection(collection, items) {
  const { shares } = useDevice();
  const requestConfirmation = useConfirm();

  /** Resolves to null when the user cancels. */
  async function selectSharedItems() {
    const privateItems = items.filter((item) => item.isPrivate);
    if (privateItems.length === 0) return items;

    const choice = await requestConfirmation({
      title: 'Share private saves too?',
      message: `${describePrivateItems(privateItems)}. What you share includes each save’s title, address and link.`,
      confirmLabel: 'Leave out private saves',
      secondaryLabel: 'Include private saves',
    });
    if (choice === null) return null;
    return choice === 'confirm' ? items.filter((item) => !item.isPrivate) : items;
  }

  const [shareCollection] = useAction(async () => {
    const sharedItems = await selectSharedItems();
    if (sharedItems) await shares.shareText(formatCollectionShareText(collection, sharedItems));
  });

  return shareCollection;
}
