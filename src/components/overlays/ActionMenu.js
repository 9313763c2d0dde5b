import { Sheet } from './Sheet';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';

/**
 * A sheet of `actions`, each `{ label, onPress }` plus any ListRow props. Falsy entries are skipped.
 * The menu closes before it calls `onPress`.
 */
export function ActionMenu({ actions, onClose, ...sheetProps }) {
  function selectAction(onPress) {
    onClose();
    onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ListGroup variant="plain">
        {actions.filter(Boolean).map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            hasChevron={false}
            onPress={() => selectAction(onPress)}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
