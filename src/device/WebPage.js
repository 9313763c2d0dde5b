import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

// A URL outside the whitelist would open another app without reaching shouldLoadRequest.
const ALL_ORIGINS = ['*'];

function isWebUrl(url) {
  return /^https?:\/\//i.test(url);
}

function shouldLoadRequest({ url, isTopFrame }) {
  // iOS also asks for inline frames, which start at about:blank or about:srcdoc.
  return isWebUrl(url) || (isTopFrame === false && url.startsWith('about:'));
}

/**
 * Shows an untrusted http(s) page. The page gets no message channel and no file access, and leaves
 * no cookies for the phone's next account.
 */
export function WebPage({ url, onStateChange, onProgress, onError, ref }) {
  const webViewRef = useRef(null);
  const isUrlAllowed = isWebUrl(url);
  const reportRefusedUrl = useEffectEvent(() => onError());

  useEffect(() => {
    if (!isUrlAllowed) reportRefusedUrl();
  }, [isUrlAllowed]);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    reload: () => webViewRef.current?.reload(),
  }));

  // Android would hand a target="_blank" link of any scheme to another app.
  function openInSameWindow({ nativeEvent: { targetUrl } }) {
    if (!isWebUrl(targetUrl)) return;
    webViewRef.current.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
  }

  function handleLoadError(event) {
    // Suppresses the library's unstyled error view.
    event.preventDefault();
    onError();
  }

  if (!isUrlAllowed) return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      allowFileAccess={false}
      incognito
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaCapturePermissionGrantType="deny"
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onOpenWindow={openInSameWindow}
      onNavigationStateChange={(state) =>
        onStateChange({ url: state.url, canGoBack: state.canGoBack })
      }
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={handleLoadError}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
