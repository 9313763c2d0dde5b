import { useNavigation } from '@react-navigation/native';

import { isPlaceKind } from '../../../functions/shared/kinds';
import { Button } from '../controls/Button';

/** Opens the Map tab on the collection. It renders nothing unless one of `items` is a place. */
export function CollectionMapButton({ collectionId, items, style }) {
  const navigation = useNavigation();

  if (!items.some((item) => isPlaceKind(item.kind))) return null;
  return (
    <Button
      variant="inverse"
      size="small"
      icon="map-outline"
      label="Show on map"
      onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { collectionId } })}
      style={style}
    />
  );
}
