import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { CreditText, useCreditName } from './CreditHandle';
import { ItemStatus } from './ItemStatus';
import { useLinkInspection } from './useLinkInspection';
import { useThumbnail } from './useThumbnail';
import { isFoundByOther } from '../../domain/items';
import { getDoneLabel, getHostLabel } from '../../domain/itemText';
import { formatRelativeDay } from '../../domain/timeLabels';
import { KIND_LABELS } from '../../theme/kinds';
import { MediaRow } from '../lists/MediaRow';

function renderMeta(item, creditName) {
  const detail = isFoundByOther(item) ? (
    <CreditText>first found by {creditName}</CreditText>
  ) : (
    (getDoneLabel(item) ??
    item.address ??
    getHostLabel(item.url) ??
    formatRelativeDay(item.createdAt))
  );

  return (
    <>
      {KIND_LABELS[item.kind]} · {detail}
    </>
  );
}

/** An item in a list, which opens Item detail. Any MediaRow prop overrides its default. */
export const ItemRow = memo(function ItemRow({ item, isSelected, ...mediaRowProps }) {
  const navigation = useNavigation();
  const thumbnail = useThumbnail(item);
  const creditName = useCreditName(item);
  useLinkInspection(item);

  return (
    <MediaRow
      thumbnail={thumbnail}
      title={item.title}
      meta={renderMeta(item, creditName)}
      shouldWrapMeta={isFoundByOther(item)}
      comment={item.comment}
      isSelected={isSelected}
      trailing={isSelected === undefined && <ItemStatus item={item} />}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      {...mediaRowProps}
    />
  );
});
