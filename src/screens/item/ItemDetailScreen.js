import { CircleItemDetail } from './CircleItemDetail';
import { ItemGoneScreen } from './ItemGoneScreen';
import { OwnItemDetail } from './OwnItemDetail';
import { useItem } from './useItem';
import { useAccount } from '../../hooks/useAccount';

export function ItemDetailScreen({ route }) {
  const { userId } = useAccount();
  const item = useItem(route.params.itemId);

  if (!item) return <ItemGoneScreen />;
  return item.ownerId === userId ? <OwnItemDetail item={item} /> : <CircleItemDetail item={item} />;
}
