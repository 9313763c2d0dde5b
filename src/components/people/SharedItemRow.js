import { memo } from 'react';

import { ResaveButton } from './ResaveButton';
import { isFoundByOther } from '../../domain/items';
import { getHostLabel } from '../../domain/itemText';
import { useIsInLibrary } from '../../hooks/useIsInLibrary';
import { KIND_LABELS } from '../../theme/kinds';
import { CreditText, useCreditName } from '../items/CreditHandle';
import { ItemRow } from '../items/ItemRow';

function useMeta(item) {
  const isInLibrary = useIsInLibrary(item);
  const creditName = useCreditName(item);

  if (isInLibrary) return 'In your library';
  if (!isFoundByOther(item)) {
    const detail = item.address ?? getHostLabel(item.url);
    return [KIND_LABELS[item.kind], detail].filter(Boolean).join(' · ');
  }
  return (
    <>
      First found by <CreditText>{creditName}</CreditText>
    </>
  );
}

/** Another person's item in a list, with Save to my library. */
export const SharedItemRow = memo(function SharedItemRow({ item, ...itemRowProps }) {
  const meta = useMeta(item);
  return (
    <ItemRow item={item} meta={meta} trailing={<ResaveButton item={item} />} {...itemRowProps} />
  );
});
