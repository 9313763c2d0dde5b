import { isVisibleToFollowers } from '../../domain/collections';
import { describePrivateItems, quoteTitle } from '../../domain/collectionText';
import { useConfirm } from '../../hooks/useConfirm';

function buildDialog(privateItems, collection) {
  const isSingle = privateItems.length === 1;
  const pronoun = isSingle ? 'it' : 'them';

  return {
    title: `Show ${isSingle ? 'this save' : 'these saves'} to followers?`,
    message: `${describePrivateItems(privateItems)}, and followers can see ${quoteTitle(collection.title)}. Keep ${pronoun} private and only you will see ${pronoun} there.`,
    confirmLabel: 'Show to followers',
    secondaryLabel: 'Keep private',
  };
}

/**
 * Returns `confirmSharing(items, collections)`, which asks once if any item is private and any
 * collection is visible to followers. It resolves to the private items that the user agreed to show
 * (none when there was no question), or to null when the user cancels.
 */
export function useConfirmSharing() {
  const requestConfirmation = useConfirm();

  return async function confirmSharing(items, collections) {
    const privateItems = items.filter((item) => item.isPrivate);
    const visibleCollection = collections.find(isVisibleToFollowers);
    if (privateItems.length === 0 || !visibleCollection) return [];

    const choice = await requestConfirmation(buildDialog(privateItems, visibleCollection));
    if (choice === null) return null;
    return choice === 'confirm' ? privateItems : [];
  };
}
