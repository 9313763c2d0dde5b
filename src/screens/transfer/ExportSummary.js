import { ResultLayout } from './ResultLayout';
import { ResultStamp } from './ResultStamp';
import { Button } from '../../components/controls/Button';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Banner } from '../../components/status/Banner';
import { formatCount } from '../../domain/formatCount';
import { IMPORT_MAX_ARCHIVE_BYTES, IMPORT_MAX_ROWS, MEGABYTE } from '../../domain/import/limits';

function formatSize(sizeBytes) {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / 1024)} KB`;
  return `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}

function describeContents({ itemCount, collectionCount, photoCount, noteCount }) {
  const countsByNoun = {
    save: itemCount,
    collection: collectionCount,
    photo: photoCount,
    note: noteCount,
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' · ');
}

export function ExportSummary({ archive, actions }) {
  const { fileName, sizeBytes, itemCount, missingPhotos } = archive;
  const isComplete = missingPhotos.length === 0;
  const isOverImportLimit = sizeBytes > IMPORT_MAX_ARCHIVE_BYTES || itemCount > IMPORT_MAX_ROWS;

  return (
    <ResultLayout
      omissionsTitle="Missing photos"
      omissions={missingPhotos}
      onClose={actions.closeStage}
      footer={
        <Button
          icon="share-outline"
          label={isComplete ? 'Share the file' : 'Share it anyway'}
          onPress={() => actions.shareArchive(archive)}
        />
      }
    >
      <ResultStamp
        icon="archive-outline"
        stampText={`Packed · ${formatCount(itemCount, 'save')}`}
        title={isComplete ? 'All packed.' : 'Nearly all packed.'}
        accent="packed."
        message={describeContents(archive)}
      />
      <ListGroup>
        <ListRow icon="document-outline" title={fileName} value={formatSize(sizeBytes)} />
      </ListGroup>
      {!isComplete && (
        <Banner
          tone="warning"
          title={`${formatCount(missingPhotos.length, 'photo')} left out`}
          message="The saves below are in the file without their photo."
          action={{ label: 'Export again', onPress: actions.exportArchive }}
        />
      )}
      {isOverImportLimit && (
        <Banner
          tone="warning"
          message="Other apps can open this file, but it’s too large for Findling to import."
        />
      )}
    </ResultLayout>
  );
}
