import { createElement, useImperativeHandle } from 'react';

/** Tests find it by the label `Web page <url>` and fire its events. `goBack` returns to `url`. */
export function FakeWebPage({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    goBack: () => props.onStateChange({ url: props.url, canGoBack: false }),
    reload: () => props.onProgress(0),
  }));

  return createElement('WebPage', { ...props, 'aria-label': `Web page ${props.url}` });
}
