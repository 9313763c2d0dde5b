import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';

const NO_RESULT = { uri: null, status: 'pending' };

/** Fills its parent with the image at `uri`. `fallback` shows unless that image has loaded. */
export function ImageWithFallback({ uri, fallback }) {
  // The result is stored with its URI, because a list recycles this component for other rows.
  const [result, setResult] = useState(NO_RESULT);
  const status = result.uri === uri ? result.status : 'pending';
  const runtime = useRuntime();

  // An image that failed offline is loaded again when the connection returns.
  useEffect(() => {
    if (status !== 'failed') return undefined;
    let wasOffline = false;
    return runtime.device.network.subscribe((isConnected) => {
      if (isConnected && wasOffline) setResult(NO_RESULT);
      wasOffline = !isConnected;
    });
  }, [runtime, status]);

  return (
    <>
      {status !== 'loaded' && fallback}
      {Boolean(uri) && status !== 'failed' && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          alt=""
          contentFit="cover"
          cachePolicy="memory-disk"
          onLoad={() => setResult({ uri, status: 'loaded' })}
          onError={() => setResult({ uri, status: 'failed' })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
