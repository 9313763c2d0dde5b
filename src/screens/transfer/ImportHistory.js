import { format } from 'date-fns/format';

import { Button } from '../../components/controls/Button';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { formatCount } from '../../domain/formatCount';
import { useTables } from '../../hooks/useAccount';
import { selectImports } from '../../store/importHistory';

function describeImport({ isComplete, fileName, itemCount, collectionCount, createdAt }) {
  if (!isComplete) return `Stopped partway. Choose “${fileName}” again to finish.`;
  return [
    formatCount(itemCount, 'save'),
    collectionCount > 0 && formatCount(collectionCount, 'collection'),
    format(createdAt, 'd MMM'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ImportHistory({ onUndo }) {
  const imports = useTables(selectImports);
  if (imports.length === 0) return null;

  return (
    <ListGroup title="Your imports">
      {imports.map((record) => (
        <ListRow
          key={record.id}
          icon={record.isComplete ? 'checkmark-circle-outline' : 'pause-circle-outline'}
          iconTone={record.isComplete ? 'success' : 'warning'}
          title={record.sourceNames.join(', ')}
          subtitle={describeImport(record)}
          trailing={
            <Button
              variant="label"
              size="small"
              label="Undo"
              aria-label={`Undo the import of ${record.fileName}`}
              onPress={() => onUndo(record.id)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
