import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useShareCollection } from './useShareCollection';
import { useHeroCoverHeight } from '../../components/collections/CollectionHero';
import { HeroTopBar } from '../../components/layout/HeroTopBar';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useToast } from '../../hooks/useToast';
import { deleteCollection } from '../../store/collections';

/** `scrollOffset` is the shared value of the list under the bar. */
export function CollectionTopBar({ collection, items, scrollOffset }) {
  const [barHeight, handleLayout] = useLayoutHeight();
  const isCoverHidden = useIsAboveThreshold(scrollOffset, useHeroCoverHeight() - barHeight);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuActions = useMenuActions(collection.id);
  const shareCollection = useShareCollection(collection, items);
  const hasItems = items.length > 0;

  return (
    <>
      <HeroTopBar
        title={collection.title}
        hasImage={hasItems}
        isHeroHidden={isCoverHidden}
        actions={[
          hasItems && { label: 'Share as text', icon: 'share-outline', onPress: shareCollection },
          { label: 'More', icon: 'ellipsis-horizontal', onPress: () => setIsMenuOpen(true) },
        ]}
        onLayout={handleLayout}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        title={collection.title}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

function useIsAboveThreshold(sharedValue, threshold) {
  const [isAbove, setIsAbove] = useState(false);

  useAnimatedReaction(
    () => sharedValue.get() > threshold,
    (isAboveNow, wasAbove) => {
      if (isAboveNow !== wasAbove) scheduleOnRN(setIsAbove, isAboveNow);
    },
  );
  return isAbove;
}

function useMenuActions(collectionId) {
  const account = useAccount();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const showToast = useToast();

  const [deleteWithUndo] = useAction(async () => {
    // Leaving first keeps this screen from showing that the collection is gone.
    goBack();
    const undoDeletion = await deleteCollection(account, collectionId);
    showToast({
      message: 'Collection deleted. Its saves are kept.',
      action: { label: 'Undo', onPress: undoDeletion },
    });
  });

  return [
    {
      label: 'Edit collection',
      subtitle: 'Title, description and who can see it',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditCollection', { collectionId }),
    },
    {
      label: 'Delete collection',
      subtitle: 'Its saves stay in your library',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteWithUndo,
    },
  ];
}
