import { CreditText, useCreditName } from '../../components/items/CreditHandle';
import { ItemRow } from '../../components/items/ItemRow';
import { useAccount } from '../../hooks/useAccount';
import { KIND_LABELS } from '../../theme/kinds';

/** An ItemRow that shows `detail` and, unless it was the user, who found the place. */
export function PlaceRow({ place, detail = KIND_LABELS[place.kind], ...rowProps }) {
  const isOwnFind = place.originUserId === useAccount().userId;
  const creditName = useCreditName(place);
  const meta = isOwnFind ? (
    detail
  ) : (
    <>
      {detail} · <CreditText>{creditName}</CreditText>
    </>
  );

  return <ItemRow item={place} meta={meta} shouldWrapMeta comment={null} {...rowProps} />;
}
