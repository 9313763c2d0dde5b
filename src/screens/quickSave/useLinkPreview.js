import { useDebounce } from 'use-debounce';

import { applyLinkMetadata } from '../../domain/items';
import { useAccount } from '../../hooks/useAccount';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const INSPECTION_DELAY_MS = 400;

/**
 * Returns the `kind`, `title` and `imageUrl` that `values` will have once their link is inspected.
 * Without an answer they stay as detected offline, and sync inspects the link after the save.
 */
export function useLinkPreview(values) {
  const { sync } = useAccount();
  const { isOffline } = useSyncStatus();
  const [url] = useDebounce(values.url, INSPECTION_DELAY_MS);
  const shouldInspect = url !== null && url === values.url && !isOffline;
  const { value: metadata = {} } = useRemoteValue(shouldInspect ? ['linkPreview', url] : null, () =>
    sync.workers.links.previewLink(url),
  );

  const { kind, title, imageUrl } = applyLinkMetadata(values, metadata);
  return { kind, title, imageUrl };
}
