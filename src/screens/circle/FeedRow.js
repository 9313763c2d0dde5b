import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedAttribution } from './FeedAttribution';
import { NoteRow } from './NoteRow';
import { IconThumbnail } from '../../components/graphics/IconThumbnail';
import { MediaRow } from '../../components/lists/MediaRow';
import { SharedItemRow } from '../../components/people/SharedItemRow';
import { isLatestChangeAnAddition } from '../../domain/feed';
import { useRow, useTables } from '../../hooks/useAccount';
import { getFeedItemId, selectFeedSource } from '../../store/feed';
import { KIND_LABELS } from '../../theme/kinds';
import { SPACING } from '../../theme/metrics';

function SaveRow({ row, nowMs, item }) {
  const description = `saved a ${KIND_LABELS[item.kind].toLowerCase()}`;

  return (
    <View>
      <FeedAttribution row={row} nowMs={nowMs} description={description} />
      <SharedItemRow item={item} style={styles.subject} />
    </View>
  );
}

function CollectionChangeRow({ row, nowMs, source: collection, item }) {
  const navigation = useNavigation();
  const verb = item && isLatestChangeAnAddition(collection) ? 'added to' : 'updated';

  function openCollection() {
    navigation.navigate('PersonCollection', { collectionId: collection.id });
  }

  return (
    <View>
      <FeedAttribution
        row={row}
        nowMs={nowMs}
        description={`${verb} ${item ? collection.title : 'a collection'}`}
        onPress={openCollection}
      />
      {item ? (
        <SharedItemRow item={item} style={styles.subject} />
      ) : (
        <MediaRow
          leading={<IconThumbnail name="albums-outline" tone="accent" />}
          title={collection.title}
          meta="Collection"
          comment={collection.description}
          onPress={openCollection}
          style={styles.subject}
        />
      )}
    </View>
  );
}

const ROW_COMPONENTS = { save: SaveRow, collection: CollectionChangeRow, note: NoteRow };

export const FeedRow = memo(function FeedRow({ row, nowMs }) {
  const source = useTables((tables) => selectFeedSource(tables, row));
  const item = useRow('circleItems', getFeedItemId(row, source));
  const RowComponent = ROW_COMPONENTS[row.type];

  return source ? <RowComponent row={row} nowMs={nowMs} source={source} item={item} /> : null;
});

const styles = StyleSheet.create({
  subject: { marginTop: -SPACING.sm },
});
