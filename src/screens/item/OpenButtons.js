import { StyleSheet, View } from 'react-native';

import { useOpenLink } from './useOpenLink';
import { isPlaceKind } from '../../../functions/shared/kinds';
import { Button } from '../../components/controls/Button';
import { useOpenInMaps } from '../../components/map/useOpenInMaps';
import { SPACING } from '../../theme/metrics';

/** The footer of Item detail. A place opens in the maps app first, which also works offline. */
export function OpenButtons({ item }) {
  const openLink = useOpenLink(item.url);
  const openInMaps = useOpenInMaps(item);

  if (!isPlaceKind(item.kind)) {
    return <Button label="Open link" trailingIcon="open-outline" onPress={openLink} />;
  }
  return (
    <View style={styles.row}>
      {item.url !== null && (
        <Button label="Open link" variant="secondary" onPress={openLink} style={styles.button} />
      )}
      <Button label="Open in maps" onPress={openInMaps} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
