import { AppText } from './AppText';
import { TextSpan } from './TextSpan';

/** A heading whose last occurrence of the substring `accent` takes the accent colour. */
export function Headline({ children: text, accent, variant = 'headline', ...textProps }) {
  const accentIndex = accent ? text.lastIndexOf(accent) : -1;

  return (
    <AppText role="heading" variant={variant} {...textProps}>
      {accentIndex === -1 ? (
        text
      ) : (
        <>
          {text.slice(0, accentIndex)}
          <TextSpan tone="accent">{accent}</TextSpan>
          {text.slice(accentIndex + accent.length)}
        </>
      )}
    </AppText>
  );
}
