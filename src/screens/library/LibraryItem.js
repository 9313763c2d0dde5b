import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard } from 'react-native';

import { ItemTile } from './ItemTile';
import { ItemRow } from '../../components/items/ItemRow';

// Screen readers offer this action in place of the gesture.
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** A row or tile that a long press selects. `isSelected` is undefined until selection has begun. */
export const LibraryItem = memo(function LibraryItem({ item, isTile, isSelected, onToggle }) {
  const navigation = useNavigation();
  const ItemView = isTile ? ItemTile : ItemRow;

  function openItem() {
    Keyboard.dismiss();
    navigation.navigate('ItemDetail', { itemId: item.id });
  }

  function toggleItem() {
    Keyboard.dismiss();
    onToggle(item.id);
  }

  return (
    <ItemView
      item={item}
      isSelected={isSelected}
      onPress={isSelected === undefined ? openItem : toggleItem}
      onLongPress={toggleItem}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleItem}
    />
  );
});
