import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '../../components/controls/IconButton';
import { CreditText, useCreditName } from '../../components/items/CreditHandle';
import { ItemRow } from '../../components/items/ItemRow';
import { ItemStatus } from '../../components/items/ItemStatus';
import { TextSpan } from '../../components/text/TextSpan';
import { formatEntryNumber } from '../../domain/collectionText';
import { isFoundByOther } from '../../domain/items';
import { useDevice } from '../../hooks/useRuntime';
import { KIND_LABELS } from '../../theme/kinds';
import { useStyles } from '../../theme/useStyles';

// A shorter press opens the entry's menu, and a swipe that starts on the handle still scrolls.
const HANDLE_DRAG_DELAY_MS = 150;
const EDITING_THUMBNAIL_MIN_WINDOW_WIDTH = 360;

/** An entry in the reorderable list. `isEditing` replaces its drag handle with buttons. */
export const EntryRow = memo(function EntryRow({
  item,
  index,
  isLast,
  isHidden,
  isEditing,
  onMove,
  onRemove,
  onOpenMenu,
}) {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const isDragged = useIsActive();
  const startDrag = useStartDrag();
  const meta = useEntryMeta({ item, index, isHidden, isEditing });
  const hasThumbnail = !isEditing || width / fontScale >= EDITING_THUMBNAIL_MIN_WINDOW_WIDTH;

  const controls = isEditing ? (
    <MoveButtons title={item.title} index={index} isLast={isLast} onMove={onMove} />
  ) : (
    <>
      <ItemStatus item={item} />
      <IconButton
        variant="plain"
        icon="reorder-two-outline"
        label={`Move or remove ${item.title}`}
        delayLongPress={HANDLE_DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={() => onOpenMenu(item.id)}
      />
    </>
  );

  return (
    <View style={[styles.row, isDragged && styles.draggedRow]}>
      {isEditing && (
        <IconButton
          variant="plain"
          tone="danger"
          icon="remove-circle"
          iconSize={24}
          label={`Remove ${item.title}`}
          onPress={() => onRemove(item.id)}
          style={styles.removeButton}
        />
      )}
      <ItemRow
        item={item}
        meta={meta}
        comment={null}
        trailing={<View style={styles.controls}>{controls}</View>}
        onLongPress={startDrag}
        style={[styles.item, isDragged && styles.draggedItem]}
        {...(!hasThumbnail && { thumbnail: null })}
      />
    </View>
  );
});

function MoveButtons({ title, index, isLast, onMove }) {
  return (
    <>
      <IconButton
        variant="plain"
        tone="primary"
        icon="arrow-up"
        label={`Move ${title} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        variant="plain"
        tone="primary"
        icon="arrow-down"
        label={`Move ${title} down`}
        isDisabled={isLast}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
}

function useStartDrag() {
  const { haptics } = useDevice();
  const startListDrag = useReorderableDrag();

  return function startDrag() {
    haptics.notifySelection();
    startListDrag();
  };
}

/** "Only you" precedes the kind, because a narrow row truncates the end of the line. */
function useEntryMeta({ item, index, isHidden, isEditing }) {
  const creditName = useCreditName(item);
  const hasCredit = isFoundByOther(item) && !isHidden && !isEditing;

  return (
    <>
      {formatEntryNumber(index)}
      {isHidden && (
        <>
          {' '}
          · <TextSpan tone="warning">Only you</TextSpan>
        </>
      )}
      {` · ${KIND_LABELS[item.kind]}`}
      {hasCredit && (
        <>
          {' '}
          · <CreditText>{creditName}</CreditText>
        </>
      )}
    </>
  );
}

// The negative margins align the icons, rather than their 44 pt targets, with the screen padding.
function createStyles({ colors, spacing }) {
  return {
    row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: spacing.screen },
    draggedRow: { backgroundColor: colors.surface, boxShadow: `0 6px 20px ${colors.shadow}` },
    item: { flex: 1 },
    draggedItem: { borderBottomColor: colors.surface },
    removeButton: { marginLeft: -spacing.md },
    controls: { flexDirection: 'row', marginRight: -spacing.md },
  };
}
