import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIsInLibrary } from '../../hooks/useIsInLibrary';
import { useToast } from '../../hooks/useToast';
import { resaveItem } from '../../store/resaves';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';

const UNSAVED_PROPS = { label: 'Save to my library', icon: 'bookmark-outline' };
const SAVED_PROPS = { label: 'In your library', icon: 'bookmark' };

/** Saves another person's `item` once, however often it is pressed. `variant` is 'icon' or 'full'. */
export function ResaveButton({ item, variant = 'icon', ...buttonProps }) {
  const account = useAccount();
  const navigation = useNavigation();
  const showToast = useToast();
  const isInLibrary = useIsInLibrary(item);

  const [saveItem] = useAction(async () => {
    const { item: savedItem, isNew } = await resaveItem(account, item);
    showToast({
      message: isNew ? 'Saved to your library' : 'It’s in your library',
      variant: 'success',
      action: {
        label: 'View',
        onPress: () => navigation.push('ItemDetail', { itemId: savedItem.id }),
      },
    });
    if (isNew) await account.device.haptics.notifySuccess();
  });

  const props = {
    ...(isInLibrary ? SAVED_PROPS : UNSAVED_PROPS),
    accessibilityHint: item.title,
    onPress: saveItem,
    ...buttonProps,
  };
  return variant === 'icon' ? (
    <IconButton variant={isInLibrary ? 'accent' : 'outline'} {...props} />
  ) : (
    <Button variant={isInLibrary ? 'secondary' : 'primary'} {...props} />
  );
}
