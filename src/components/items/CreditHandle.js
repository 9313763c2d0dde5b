import { useTables } from '../../hooks/useAccount';
import { selectPerson } from '../../store/selectors';
import { HANDLE_STYLE } from '../text/Handle';
import { TextSpan } from '../text/TextSpan';

/** Returns the first finder as "@noor", "a former member", or "someone" until their profile loads. */
export function useCreditName({ originUserId }) {
  const handle = useTables((tables) => selectPerson(tables, originUserId)?.handle);
  if (originUserId === null) return 'a former member';
  return handle ? `@${handle}` : 'someone';
}

/** An accented run of text that keeps its case inside an uppercase label. */
export function CreditText(textProps) {
  return <TextSpan tone="accent" style={HANDLE_STYLE} {...textProps} />;
}

/**
 * The first finder of `item`, nested in an AppText. A row's `meta` uses CreditText instead, because
 * joinTextContent cannot read the text that a component renders.
 */
export function CreditHandle({ item, ...textProps }) {
  return <CreditText {...textProps}>{useCreditName(item)}</CreditText>;
}
