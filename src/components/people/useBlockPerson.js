import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { blockPerson } from '../../store/relations';

/** Returns `confirmBlock(person)`, which asks first and resolves to true once they are blocked. */
export function useBlockPerson() {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  const [confirmBlock] = useAction(async (person) => {
    const choice = await requestConfirmation({
      title: `Block @${person.handle}?`,
      message:
        'You’ll stop following each other, and they won’t see your saves or be able to message you. They aren’t told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (choice !== 'confirm') return false;

    await blockPerson(account, person);
    showToast({ message: `Blocked @${person.handle}` });
    return true;
  });
  return confirmBlock;
}
