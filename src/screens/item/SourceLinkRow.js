import { useOpenLink } from './useOpenLink';
import { ListRow } from '../../components/lists/ListRow';
import { getHostLabel } from '../../domain/itemText';

export function SourceLinkRow({ url }) {
  const openLink = useOpenLink(url);

  return (
    <ListRow
      role="link"
      icon="link-outline"
      title={getHostLabel(url) ?? 'Source link'}
      onPress={openLink}
    />
  );
}
