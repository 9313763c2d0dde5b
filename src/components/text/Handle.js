import { AppText } from './AppText';
import { TextSpan } from './TextSpan';

export const HANDLE_STYLE = { letterSpacing: 0.2, textTransform: 'none' };

/** "@handle", never uppercased. Without `variant` it inherits from the text it is nested in. */
export function Handle({ handle, variant, tone = 'accent', ...textProps }) {
  const props = { children: `@${handle}`, tone, style: HANDLE_STYLE, ...textProps };

  return variant ? <AppText variant={variant} {...props} /> : <TextSpan {...props} />;
}
