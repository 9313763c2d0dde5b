import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with the image at `uri`. `fallback` shows unless that image has loaded. */
export function ImageWithFallback({ uri, fallback }) {
  // The result is stored with its URI, because a list recycles this component for other rows.
  const [result, setResult] = useState({ uri: null, status: 'pending' });
  const status = result.uri === uri ? result.status : 'pending';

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
