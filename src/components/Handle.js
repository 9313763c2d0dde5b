import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { TextSpan } from './TextSpan';

/** "@handle", never uppercased. Without `variant` it inherits from the text it is nested in. */
export function Handle({ handle, variant, tone = 'accent', style, ...textProps }) {
  const props = { children: `@${handle}`, tone, style: [styles.handle, style], ...textProps };

  return variant ? <AppText variant={variant} {...props} /> : <TextSpan {...props} />;
}

const styles = StyleSheet.create({
  handle: { letterSpacing: 0.2, textTransform: 'none' },
});
