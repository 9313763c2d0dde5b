import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useAccount, useRow } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';

export function DeleteAccountScreen({ navigation }) {
  const { session } = useRuntime();
  const { handle } = useRow('profile', useAccount().userId);
  const requestConfirmation = useConfirm();

  const [confirmDeletion, isDeleting] = useAction(async () => {
    const choice = await requestConfirmation({
      title: `Delete @${handle} for good?`,
      message: 'There is no way to bring it back.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (choice === 'confirm') await session.deleteAccount();
  });

  return (
    <ScrollScreen
      header={<TopBar />}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          onPress={confirmDeletion}
          isLoading={isDeleting}
        />
      }
      contentStyle={styles.content}
    >
      <ScreenIntro label="This can’t be undone" title="Delete your account." accent="account.">
        It goes from this phone and from Findling’s servers.
      </ScreenIntro>
      <ListGroup title="What happens">
        <ListRow
          icon="trash-outline"
          title="Your library is erased"
          subtitle="Every save, photo, collection, note and conversation"
        />
        <ListRow
          icon="at-outline"
          title={`@${handle} becomes free`}
          subtitle="Someone else can take it"
        />
        <ListRow
          icon="people-outline"
          title="Others keep what they saved from you"
          subtitle="The credit will read “a former member”"
        />
      </ListGroup>
      <ListGroup title="Before you go">
        <ListRow
          icon="download-outline"
          title="Export your library"
          onPress={() => navigation.navigate('Transfer', { direction: 'export' })}
        />
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.md },
});
