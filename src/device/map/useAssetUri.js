import { useAssets } from 'expo-asset';

/** Returns the file URI of a bundled asset, or undefined until it is on disk. */
export function useAssetUri(assetModule) {
  const [assets, error] = useAssets(assetModule);
  if (error) throw error;
  return assets?.[0].localUri;
}
