import { StyleSheet, View } from 'react-native';

import { CollectionSyncNotice } from './CollectionSyncNotice';
import { CollectionHero } from '../../components/collections/CollectionHero';
import { CollectionMapButton } from '../../components/collections/CollectionMapButton';
import { Button } from '../../components/controls/Button';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { EmptyState } from '../../components/status/EmptyState';
import { isHiddenEntry, isVisibleToFollowers } from '../../domain/collections';
import { formatCount } from '../../domain/formatCount';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SPACING } from '../../theme/metrics';

/** Everything above the first entry. */
export function CollectionHeader({ collection, items, isEditing, onEditingChange, onAdd }) {
  const label = useStatusLabel(collection);
  const addAction = { label: 'Add saves', icon: 'add', onPress: onAdd };

  return (
    <>
      <CollectionHero collection={collection} items={items} label={label} />
      <View style={styles.body}>
        <CollectionSyncNotice collection={collection} onEdit={() => onEditingChange(true)} />
        {items.length === 0 ? (
          <EmptyState
            isCompact
            title="Nothing in here yet."
            message="Add films, books, songs or places you’ve saved."
            action={{ ...addAction, variant: 'primary' }}
          />
        ) : (
          <View>
            <View style={styles.buttons}>
              <CollectionMapButton
                collectionId={collection.id}
                items={items}
                style={styles.button}
              />
              <Button variant="secondary" size="small" style={styles.button} {...addAction} />
            </View>
            <SectionHeader
              title={formatEntryCounts(collection, items)}
              trailing={
                <Button
                  variant="label"
                  label={isEditing ? 'Done' : 'Edit'}
                  aria-label={isEditing ? 'Done editing' : 'Edit list'}
                  onPress={() => onEditingChange(!isEditing)}
                  style={styles.editButton}
                />
              }
            />
          </View>
        )}
      </View>
    </>
  );
}

/** "Pending" shows only offline. Otherwise it would flash after every edit. */
function useStatusLabel(collection) {
  const { isOffline } = useSyncStatus();
  const label = isVisibleToFollowers(collection) ? 'Visible to followers' : 'Private collection';
  return isOffline && collection.syncState === 'pending' ? `${label} · Pending` : label;
}

function formatEntryCounts(collection, items) {
  const totalText = formatCount(items.length, 'save');
  const hiddenCount = items.filter((item) => isHiddenEntry(collection, item)).length;
  return hiddenCount > 0 ? `${totalText} · ${hiddenCount} hidden from followers` : totalText;
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingTop: SPACING.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
  editButton: { justifyContent: 'flex-end' },
});
