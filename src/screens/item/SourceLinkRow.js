import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { getHostLabel } from '../../domain/itemText';

export function SourceLinkRow({ url }) {
  const navigation = useNavigation();

  return (
    <ListRow
      role="link"
      icon="link-outline"
      title={getHostLabel(url) ?? 'Source link'}
      onPress={() => navigation.navigate('Browser', { url })}
    />
  );
}
