import { useNavigation } from '@react-navigation/native';

import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { openConversation } from '../store/conversations';

/** Returns `replyToNote(note)`, which opens the user's private conversation with its author. */
export function useReplyToNote() {
  const account = useAccount();
  const navigation = useNavigation();

  const [replyToNote] = useAction(async (note) => {
    navigation.navigate('Conversation', { conversationId: await openConversation(account, note) });
  });
  return replyToNote;
}
