import { useCallback, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import { useAssetUri } from './useAssetUri';
import { usePageBridge } from './usePageBridge';
import pageAsset from '../../../assets/map/page.html';
import { MAP_COLORS } from '../../theme/mapColors';

/** Leaflet in a WebView: on Android, react-native-maps is Google Maps and needs an API key. */
export function MapView(props) {
  const pageUri = useAssetUri(pageAsset);
  const [crashCount, setCrashCount] = useState(0);
  if (!pageUri) return null;

  // Android may kill a WebView's process to free memory, after which that WebView is unusable.
  return (
    <MapPage
      {...props}
      key={crashCount}
      pageUri={pageUri}
      onCrash={() => setCrashCount(crashCount + 1)}
    />
  );
}

function MapPage({ pageUri, onCrash, ...props }) {
  const webViewRef = useRef(null);
  const postMessage = useCallback((text) => webViewRef.current.postMessage(text), []);
  const { connectPage, receiveMessage } = usePageBridge(props, postMessage);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: pageUri }}
      style={{ backgroundColor: MAP_COLORS[props.themeName].background }}
      // A URL outside originWhitelist would open in another app without reaching the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === pageUri}
      allowFileAccess
      setBuiltInZoomControls={false}
      overScrollMode="never"
      // Label collision assumes the sizes in MARKER_LAYOUT.
      textZoom={100}
      onLoad={connectPage}
      onMessage={({ nativeEvent }) => receiveMessage(nativeEvent.data)}
      onRenderProcessGone={onCrash}
    />
  );
}
