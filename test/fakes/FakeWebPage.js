import { createElement } from 'react';

/** Tests find it by the label `Web page <url>` and fire its `onProgress` and `onError` events. */
export function FakeWebPage({ ref, ...props }) {
  return createElement('WebPage', { ...props, 'aria-label': `Web page ${props.url}` });
}
