import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CollectionHero } from '../../components/collections/CollectionHero';
import { CollectionMapButton } from '../../components/collections/CollectionMapButton';
import { Button } from '../../components/controls/Button';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Handle } from '../../components/text/Handle';
import { formatCount } from '../../domain/formatCount';
import { useRow } from '../../hooks/useAccount';
import { SPACING } from '../../theme/metrics';

export function PersonCollectionHeader({ collection, items, entryCount }) {
  const navigation = useNavigation();
  const owner = useRow('people', collection.ownerId);
  const label = owner && (
    <>
      Collected by <Handle handle={owner.handle} />
    </>
  );

  return (
    <View>
      <CollectionHero collection={collection} items={items} label={label} />
      <View style={styles.body}>
        <View style={styles.actions}>
          <CollectionMapButton collectionId={collection.id} items={items} style={styles.action} />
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
  body: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.screen },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginVertical: SPACING.sm },
  action: { flexGrow: 1 },
});
