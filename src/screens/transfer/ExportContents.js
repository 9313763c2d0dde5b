import { StyleSheet } from 'react-native';

import { isPlaceKind } from '../../../functions/shared/kinds';
import { Thumbnail } from '../../components/graphics/Thumbnail';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { EmptyState } from '../../components/status/EmptyState';
import { AppText } from '../../components/text/AppText';
import { formatCount } from '../../domain/formatCount';
import { useTables } from '../../hooks/useAccount';
import { hasOwnPhoto } from '../../store/exportLibrary';
import { listLiveRows } from '../../store/selectors';

function listArchiveParts(items) {
  const photoCount = items.filter(hasOwnPhoto).length;
  const placeCount = items.filter((item) => isPlaceKind(item.kind)).length;
  return [
    {
      kind: 'book',
      title: 'Your library',
      subtitle: 'Saves, collections, credit and notes',
      fileType: 'JSON',
    },
    {
      kind: 'link',
      title: 'A spreadsheet',
      subtitle: `${formatCount(items.length, 'save')}, one to a row`,
      fileType: 'CSV',
    },
    {
      kind: 'place',
      title: 'Your map',
      subtitle: `${formatCount(placeCount, 'place')} for any map app`,
      fileType: 'GeoJSON',
    },
    {
      kind: 'photo',
      title: 'Your photos',
      subtitle: formatCount(photoCount, 'photo'),
      fileType: 'JPEG',
    },
  ];
}

export function ExportContents({ isLibraryEmpty }) {
  const items = useTables((tables) => listLiveRows(tables.items));
  if (isLibraryEmpty) {
    return (
      <EmptyState
        icon="archive-outline"
        title="Nothing to export yet."
        accent="yet."
        message="Once you’ve saved something, you can take it with you from here."
        style={styles.empty}
      />
    );
  }

  return (
    <>
      <AppText tone="secondary">
        One ZIP with everything, private saves included. Other apps can open it, and Findling can
        import it again.
      </AppText>
      <ListGroup title="What’s inside">
        {listArchiveParts(items).map(({ kind, title, subtitle, fileType }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<Thumbnail kind={kind} size={40} iconSize={18} />}
            trailing={<AppText variant="label">{fileType}</AppText>}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingBottom: 0 },
});
