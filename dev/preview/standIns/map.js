import { Asset } from 'expo-asset';
import { useCallback, useRef } from 'react';

import pageAsset from '../../../assets/map/page.html';
import archiveAsset from '../../../assets/tiles/world.zip';
import { usePageBridge } from '../../../src/device/map/usePageBridge';
import { readTileArchive } from '../../../src/domain/map/tileArchive';
import { useStableCallback } from '../../../src/hooks/useStableCallback';

const FRAME_STYLE = { border: 0, height: '100%', width: '100%' };

/** Shows the Android page in a frame. The unpacked tiles stay in memory; street tiles are absent. */
export function createMapStandIn() {
  const filesByUri = new Map();
  const unpackedThemeNames = new Set();
  let archiveRequest;

  async function loadWorldTiles(themeName) {
    const directoryUri = `file:///world-tiles/${themeName}/`;
    if (unpackedThemeNames.has(themeName)) return directoryUri;

    archiveRequest ??= fetch(Asset.fromModule(archiveAsset).uri).then((response) =>
      response.arrayBuffer(),
    );
    const tiles = readTileArchive(new Uint8Array(await archiveRequest), themeName);
    for (const [path, bytes] of tiles) filesByUri.set(directoryUri + path, bytes);
    unpackedThemeNames.add(themeName);
    return directoryUri;
  }

  /** A missing file becomes an empty image, which fails to load as the file would. */
  function resolveTileUrl(url) {
    if (!url.startsWith('file:')) return url;
    return `data:image/png;base64,${btoa(String.fromCharCode(...(filesByUri.get(url) ?? [])))}`;
  }

  return {
    MapView: (props) => <MapFrame {...props} resolveTileUrl={resolveTileUrl} />,
    loadWorldTiles,
    cacheStreetTiles: async () => ({ directoryUri: 'file:///street-tiles/', addedCount: 0 }),
  };
}

function MapFrame({ resolveTileUrl, ...props }) {
  const frameRef = useRef(null);
  const postMessage = useCallback(
    (data) => frameRef.current.contentDocument.dispatchEvent(new MessageEvent('message', { data })),
    [],
  );
  const bridge = usePageBridge(props, postMessage);
  const receiveMessage = useStableCallback(bridge.receiveMessage);

  function handleLoad({ target: { contentWindow } }) {
    Object.assign(contentWindow, { ReactNativeWebView: { postMessage: receiveMessage } });
    redirectTileUrls(contentWindow.L.TileLayer, resolveTileUrl);
    bridge.connectPage();
  }

  return (
    <iframe
      ref={frameRef}
      title="Map"
      src={Asset.fromModule(pageAsset).uri}
      style={FRAME_STYLE}
      onLoad={handleLoad}
    />
  );
}

function redirectTileUrls(TileLayer, resolveTileUrl) {
  const { getTileUrl } = TileLayer.prototype;
  TileLayer.include({
    getTileUrl(tile) {
      return resolveTileUrl(getTileUrl.call(this, tile));
    },
  });
}
