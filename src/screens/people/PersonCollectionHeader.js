import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isPlaceKind } from '../../../functions/shared/kinds';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CollectionCover, COVER_CELL_COUNT } from '../../components/CollectionCover';
import { Handle } from '../../components/Handle';
import { Headline } from '../../components/Headline';
import { ImageFade } from '../../components/ImageFade';
import { getThumbnail } from '../../components/items/useThumbnail';
import { SectionHeader } from '../../components/SectionHeader';
import { formatCount } from '../../domain/formatCount';
import { useRow } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';

export function PersonCollectionHeader({ collection, items, entryCount }) {
  const device = useDevice();
  const navigation = useNavigation();
  const owner = useRow('people', collection.ownerId);
  const thumbnails = items.slice(0, COVER_CELL_COUNT).map((item) => getThumbnail(device, item));

  return (
    <View>
      <View>
        <CollectionCover items={thumbnails} height={280} />
        <ImageFade />
      </View>
      <View style={styles.texts}>
        {owner && (
          <AppText variant="label">
            Collected by <Handle handle={owner.handle} />
          </AppText>
        )}
        <Headline>{collection.title}</Headline>
        {Boolean(collection.description) && (
          <AppText tone="secondary">{collection.description}</AppText>
        )}
        <View style={styles.actions}>
          {items.some((item) => isPlaceKind(item.kind)) && (
            <Button
              label="Show on map"
              icon="map-outline"
              variant="inverse"
              size="small"
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'Map', params: { collectionId: collection.id } })
              }
              style={styles.action}
            />
          )}
          <Button
            label="View profile"
            icon="person-outline"
            variant="secondary"
            size="small"
            onPress={() =>
              navigation.navigate('PersonProfile', { userId: collection.ownerId }, { pop: true })
            }
            style={styles.action}
          />
        </View>
        <SectionHeader title={formatCount(entryCount, 'save')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6, paddingHorizontal: SPACING.screen },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginVertical: SPACING.sm },
  action: { flexGrow: 1 },
});
