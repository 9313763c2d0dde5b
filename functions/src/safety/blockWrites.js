import { joinIds } from '../../shared/documentIds.js';

/** Removes the follows in both directions after a block. Their own trigger removes the feed rows. */
export async function handleBlockWrite(firestore, { after: block }) {
  if (!block) return;
  const { blockerId, blockedId } = block;

  await firestore.runTransaction(async (transaction) => {
    const [currentBlock, ...follows] = await transaction.getAll(
      firestore.doc(`blocks/${joinIds(blockerId, blockedId)}`),
      firestore.doc(`follows/${joinIds(blockerId, blockedId)}`),
      firestore.doc(`follows/${joinIds(blockedId, blockerId)}`),
    );
    for (const follow of follows.filter(({ exists }) => exists)) {
      // A late event must keep a follow that was created after the block was lifted.
      const isOlderThanBlock = follow.get('serverCreatedAt') <= block.serverCreatedAt;
      if (currentBlock.exists || isOlderThanBlock) transaction.delete(follow.ref);
    }
  });
}
