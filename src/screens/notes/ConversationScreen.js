import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConversationHeader } from './ConversationHeader';
import { MessageInput } from './MessageInput';
import { MessageList } from './MessageList';
import { useScrollAnchor } from './useScrollAnchor';
import { useVisibleThread } from './useVisibleThread';
import { Screen } from '../../components/layout/Screen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { RelationButton } from '../../components/people/RelationButton';
import { PendingPullState } from '../../components/status/PendingPullState';
import { UnavailableScreen } from '../../components/status/UnavailableScreen';
import { AppText } from '../../components/text/AppText';
import { getOtherMemberId } from '../../domain/conversations';
import { useAccount, useRow, useTables } from '../../hooks/useAccount';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { hasPulledConversations } from '../../store/conversations';
import { selectBlockedIds } from '../../store/relations';
import { SPACING } from '../../theme/metrics';

function MissingConversation() {
  const hasPulledList = useTables(hasPulledConversations);

  if (!hasPulledList) {
    return (
      <ScrollScreen header={<TopBar />}>
        <PendingPullState subject="This conversation" />
      </ScrollScreen>
    );
  }
  return (
    <UnavailableScreen
      icon="chatbubbles-outline"
      stampText="Return to sender"
      title="This conversation has ended."
      accent="ended."
      message="When someone deletes their account, their conversations go with it."
    />
  );
}

function BlockedNotice({ person }) {
  return (
    <>
      <AppText variant="caption" tone="secondary" isCentered>
        You blocked @{person.handle}. Neither of you can write here.
      </AppText>
      <RelationButton person={person} />
    </>
  );
}

function Thread({ conversation }) {
  const personId = getOtherMemberId(conversation, useAccount().userId);
  const blockedPerson = useTables(
    (tables) => selectBlockedIds(tables).has(personId) && tables.people.get(personId),
  );
  const paddingBottom = useBottomPadding();
  const { listProps, scrollToEnd } = useScrollAnchor();
  useVisibleThread(conversation.id);

  // The offset lets the keyboard cover the padding that otherwise clears the home indicator.
  return (
    <Screen>
      <ConversationHeader personId={personId} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.sm - paddingBottom}
        style={styles.body}
      >
        <MessageList conversation={conversation} listProps={listProps} />
        <View style={[styles.footer, { paddingBottom }]}>
          {blockedPerson ? (
            <BlockedNotice person={blockedPerson} />
          ) : (
            <MessageInput
              conversationId={conversation.id}
              autoFocus={conversation.lastMessage === null}
              onSent={scrollToEnd}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function ConversationScreen({ route }) {
  const conversation = useRow('conversations', route.params.conversationId);

  // A tapped notification can change the route's parameters while this screen is open.
  return conversation ? (
    <Thread key={conversation.id} conversation={conversation} />
  ) : (
    <MissingConversation />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
