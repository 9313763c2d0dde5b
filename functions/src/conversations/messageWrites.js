import { FieldValue } from 'firebase-admin/firestore';

// Equal times are ordered by id, as Firestore orders the thread.
function isNewerMessage(message, otherMessage) {
  if (message.serverCreatedAt.isEqual(otherMessage.serverCreatedAt)) {
    return message.id > otherMessage.id;
  }
  return message.serverCreatedAt > otherMessage.serverCreatedAt;
}

/** Copies a new message to its conversation's `lastMessage`, unless a newer one is there. */
export async function handleMessageWrite(firestore, { conversationId, id, after }) {
  if (!after) return;
  const { senderId, body, serverCreatedAt } = after;
  const lastMessage = { id, senderId, body, serverCreatedAt };
  const reference = firestore.doc(`conversations/${conversationId}`);

  await firestore.runTransaction(async (transaction) => {
    const conversation = (await transaction.get(reference)).data();
    if (!conversation) return;
    if (conversation.lastMessage && !isNewerMessage(lastMessage, conversation.lastMessage)) return;
    transaction.update(reference, { lastMessage, serverUpdatedAt: FieldValue.serverTimestamp() });
  });
}
