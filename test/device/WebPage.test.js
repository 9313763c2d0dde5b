import { render, screen } from '@testing-library/react-native';

import { WebPage } from '../../src/device/WebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebPage(url = 'https://example.org/film/heat') {
  const callbacks = { onStateChange: jest.fn(), onProgress: jest.fn(), onError: jest.fn() };
  const webView = { injectJavaScript: jest.fn() };
  render(<WebPage url={url} {...callbacks} />, { createNodeMock: () => webView });
  return { ...callbacks, webView, webViewProps: screen.toJSON()?.props };
}

test.each([
  { url: 'https://example.org/', isTopFrame: true, expected: true },
  { url: 'HTTP://example.org/', isTopFrame: true, expected: true },
  { url: 'about:blank', isTopFrame: false, expected: true },
  { url: 'about:blank', isTopFrame: true, expected: false },
  { url: 'file:///documents/photo.jpg', isTopFrame: true, expected: false },
  { url: 'intent://scan/#Intent;end', isTopFrame: undefined, expected: false },
  { url: 'findling://circle', isTopFrame: false, expected: false },
])(
  'answers $expected to a request for $url with isTopFrame $isTopFrame',
  ({ expected, ...request }) => {
    const { webViewProps } = renderWebPage();

    expect(webViewProps.onShouldStartLoadWithRequest(request)).toBe(expected);
  },
);

test('whitelists every origin, so that no URL opens another app', () => {
  expect(renderWebPage().webViewProps.originWhitelist).toEqual(['*']);
});

test('gives the page no message channel', () => {
  expect(renderWebPage().webViewProps.onMessage).toBeUndefined();
});

test('keeps no cookies', () => {
  expect(renderWebPage().webViewProps.incognito).toBe(true);
});

test('reports an error instead of loading a first URL that is not http(s)', () => {
  const { onError } = renderWebPage('file:///documents/photo.jpg');

  expect(screen.toJSON()).toBeNull();
  expect(onError).toHaveBeenCalledTimes(1);
});

test('opens a new-window link in the same view', () => {
  const { webView, webViewProps } = renderWebPage();

  webViewProps.onOpenWindow({ nativeEvent: { targetUrl: 'https://example.org/?q="a"' } });

  expect(webView.injectJavaScript).toHaveBeenCalledWith(
    String.raw`location.assign("https://example.org/?q=\"a\""); true;`,
  );
});

test('ignores a new-window link to another app', () => {
  const { webView, webViewProps } = renderWebPage();

  webViewProps.onOpenWindow({ nativeEvent: { targetUrl: 'market://details?id=app' } });

  expect(webView.injectJavaScript).not.toHaveBeenCalled();
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  (eventName) => {
    const { onError, webViewProps } = renderWebPage();

    webViewProps[eventName]({ preventDefault: jest.fn() });

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
