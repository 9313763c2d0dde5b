import { ResultLayout } from './ResultLayout';
import { ResultStamp } from './ResultStamp';
import { isPlaceKind } from '../../../functions/shared/kinds';
import { Button } from '../../components/controls/Button';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { formatCount } from '../../domain/formatCount';

function listTotals({ newItems, collections, alreadySavedCount, skippedRows }) {
  const unpinnedCount = newItems.filter(
    ({ kind, lat }) => isPlaceKind(kind) && lat === null,
  ).length;
  return [
    { title: 'Added', icon: 'bookmark-outline', count: newItems.length, noun: 'save' },
    { title: 'Filed in', icon: 'albums-outline', count: collections.length, noun: 'collection' },
    { title: 'Without a pin yet', icon: 'location-outline', count: unpinnedCount, noun: 'place' },
    {
      title: 'Already saved',
      icon: 'checkmark-done-outline',
      count: alreadySavedCount,
      noun: 'save',
    },
    {
      title: 'Skipped',
      icon: 'warning-outline',
      iconTone: 'warning',
      count: skippedRows.length,
      noun: 'row',
    },
  ].filter(({ count }) => count > 0);
}

export function ImportSummary({ plan, importId, actions }) {
  const { newItems, sourceNames, skippedRows } = plan;
  const hasOnlyPlaces = newItems.length > 0 && newItems.every((item) => isPlaceKind(item.kind));

  return (
    <ResultLayout
      omissionsTitle="Skipped rows"
      omissions={skippedRows}
      onClose={actions.closeStage}
      footer={
        <>
          <Button
            label={hasOnlyPlaces ? 'Open your map' : 'Open your library'}
            onPress={hasOnlyPlaces ? actions.openMap : actions.openLibrary}
          />
          <Button
            variant="text"
            size="small"
            label="Undo this import"
            onPress={() => actions.confirmUndo(importId)}
          />
        </>
      }
    >
      <ResultStamp
        icon="checkmark"
        stampText={`Moved in · ${formatCount(newItems.length, 'save')}`}
        title="All moved in."
        accent="in."
        message={`From ${sourceNames.join(', ')}. Pictures fill in as you browse.`}
      />
      <ListGroup>
        {listTotals(plan).map(({ count, noun, ...rowProps }) => (
          <ListRow key={rowProps.title} value={formatCount(count, noun)} {...rowProps} />
        ))}
      </ListGroup>
    </ResultLayout>
  );
}
