import { useAccount, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { promptForNotifications } from '../../store/notificationPrompt';
import { followPerson, selectRelation, unblockPerson, unfollowPerson } from '../../store/relations';
import { Button } from '../controls/Button';

const BUTTON_PROPS = {
  none: { label: 'Follow', icon: 'add', variant: 'primary' },
  following: { label: 'Unfollow', icon: 'checkmark', variant: 'secondary' },
  blocked: { label: 'Unblock', icon: 'ban-outline', variant: 'secondary' },
};

/** Prompts at the first follow on this phone, because until then there is nothing to notify about. */
async function followAndRequestNotifications(account, person) {
  await followPerson(account, person);
  await promptForNotifications(account);
}

/** Follow, Unfollow or Unblock. The last two ask first, so a double tap cannot undo itself. */
export function RelationButton({ person, isInRow = false }) {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const relation = useTables((tables) => selectRelation(tables, person.id));

  async function confirmUnfollow() {
    const choice = await requestConfirmation({
      title: `Unfollow @${person.handle}?`,
      message: 'Their saves, places and notes leave your circle. What you saved from them stays.',
      confirmLabel: 'Unfollow',
    });
    if (choice === 'confirm') await unfollowPerson(account, person.id);
  }

  async function confirmUnblock() {
    const choice = await requestConfirmation({
      title: `Unblock @${person.handle}?`,
      message: 'They’ll be able to follow you and message you again.',
      confirmLabel: 'Unblock',
    });
    if (choice === 'confirm') await unblockPerson(account, person.id);
  }

  const actionsByRelation = {
    none: () => followAndRequestNotifications(account, person),
    following: confirmUnfollow,
    blocked: confirmUnblock,
  };
  const [changeRelation] = useAction(actionsByRelation[relation]);

  if (relation === 'self') return null;
  const { label, icon, variant } = BUTTON_PROPS[relation];
  return isInRow ? (
    <Button
      label={label}
      aria-label={`${label} @${person.handle}`}
      variant={variant}
      size="small"
      onPress={changeRelation}
    />
  ) : (
    <Button label={label} icon={icon} variant={variant} onPress={changeRelation} />
  );
}
