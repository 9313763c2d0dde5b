import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { buildTileLayers, listStreetTiles } from '../../domain/map/tileLayers';
import { useAccount } from '../../hooks/useAccount';
import { useDevice, useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

const UNPACK_ERROR_MESSAGE = 'Couldn’t set up the world map. Free some space and reopen Findling.';

/** Returns the tile layers that are on disk so far. The map shows its grid until they are. */
export function useTileLayers({ themeName, camera, viewport }) {
  const worldDirectoryUri = useWorldTiles(themeName);
  const { streetDirectoryUri, streetRevision } = useStreetTiles(camera, viewport);

  return useMemo(
    () => buildTileLayers({ worldDirectoryUri, streetDirectoryUri, streetRevision }),
    [streetDirectoryUri, streetRevision, worldDirectoryUri],
  );
}

function useWorldTiles(themeName) {
  const { map } = useDevice();
  const showToast = useToast();
  const [directoryUris, setDirectoryUris] = useState({});

  useEffect(() => {
    map.loadWorldTiles(themeName).then(
      (uri) => setDirectoryUris((uris) => ({ ...uris, [themeName]: uri })),
      () => showToast({ message: UNPACK_ERROR_MESSAGE, variant: 'error' }),
    );
  }, [map, showToast, themeName]);

  return directoryUris[themeName];
}

function useStreetTiles(camera, viewport) {
  const { config, device } = useRuntime();
  const urlTemplate = config.streetTileUrlTemplate;
  const isOffline = useStore(useAccount().sync.store, ({ isConnected }) => isConnected === false);
  const [streetTiles, setStreetTiles] = useState({ streetRevision: 0 });

  useEffect(() => {
    if (!urlTemplate) return undefined;

    const abortController = new AbortController();
    const tiles = isOffline ? [] : listStreetTiles(camera, viewport);
    device.map.cacheStreetTiles({ urlTemplate, tiles, signal: abortController.signal }).then(
      ({ directoryUri, addedCount }) =>
        setStreetTiles(({ streetRevision }) => ({
          streetDirectoryUri: directoryUri,
          streetRevision: streetRevision + addedCount,
        })),
      // A toast would repeat on every pan.
      (error) => console.warn('cacheStreetTiles failed; the map shows the grid.', error),
    );
    return () => abortController.abort();
  }, [camera, device, isOffline, urlTemplate, viewport]);

  return streetTiles;
}
