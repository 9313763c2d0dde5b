import { StyleSheet } from 'react-native';

import { useTables } from '../../hooks/useAccount';
import { selectPerson } from '../../store/selectors';
import { TextSpan } from '../TextSpan';

/** Returns the first finder as "@noor", "a former member", or "someone" until their profile loads. */
export function useCreditName({ originUserId }) {
  const handle = useTables((tables) => selectPerson(tables, originUserId)?.handle);
  if (originUserId === null) return 'a former member';
  return handle ? `@${handle}` : 'someone';
}

/** An accented run of text that keeps its case inside an uppercase label. */
export function CreditText({ style, ...textProps }) {
  return <TextSpan tone="accent" style={[styles.credit, style]} {...textProps} />;
}

/** The first finder of `item`, nested in an AppText. */
export function CreditHandle({ item, ...textProps }) {
  return <CreditText {...textProps}>{useCreditName(item)}</CreditText>;
}

const styles = StyleSheet.create({
  credit: { letterSpacing: 0.2, textTransform: 'none' },
});
