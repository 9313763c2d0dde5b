import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PlaceMapPreview } from './PlaceMapPreview';
import { useLocateAction } from './useLocateAction';
import { useOpenInMaps } from './useOpenInMaps';
import { useSavePin } from './useSavePin';
import { formatCoordinates, formatDecimalCoordinates } from '../../domain/map/format';
import { hasPin } from '../../domain/map/geodesy';
import { useCopyText } from '../../hooks/useCopyText';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../graphics/Icon';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { AppText } from '../text/AppText';

/** Where a place is, for Item detail. With `isOwn` it also lets the user set or move the pin. */
export function PlaceMapCard({ item, isOwn }) {
  const navigation = useNavigation();

  function showOnMap() {
    navigation.popTo('Tabs', { screen: 'Map', params: { itemId: item.id } });
  }

  function openPinEditor() {
    navigation.navigate('PinEditor', { itemId: item.id });
  }

  return (
    <Card isPadded={false}>
      <AddressRow item={item} />
      {hasPin(item) && (
        <View>
          <Divider />
          <PlaceMapPreview place={item} onPress={showOnMap} />
          {isOwn && (
            <IconButton
              icon="move-outline"
              label="Move the pin"
              variant="surface"
              onPress={openPinEditor}
              style={styles.moveButton}
            />
          )}
        </View>
      )}
      {isOwn && !hasPin(item) && <PinActions item={item} onDropPin={openPinEditor} />}
    </Card>
  );
}

function AddressRow({ item }) {
  const copyText = useCopyText();
  const openInMaps = useOpenInMaps(item);
  const pinText = hasPin(item) ? formatCoordinates(item) : 'No pin yet';

  function copyLocation() {
    if (item.address) copyText(item.address, 'Address');
    else copyText(formatDecimalCoordinates(item), 'Coordinates');
  }

  return (
    <View style={styles.addressRow}>
      <Icon name="location-outline" tone="secondary" />
      <View style={styles.texts}>
        <AppText weight="medium">{item.address || pinText}</AppText>
        {Boolean(item.address) && <AppText variant="label">{pinText}</AppText>}
      </View>
      {(Boolean(item.address) || hasPin(item)) && (
        <IconButton
          icon="copy-outline"
          label={item.address ? 'Copy address' : 'Copy coordinates'}
          variant="plain"
          onPress={copyLocation}
        />
      )}
      <IconButton
        icon="map-outline"
        label="Open in maps app"
        variant="plain"
        tone="accent"
        onPress={openInMaps}
      />
    </View>
  );
}

function PinActions({ item, onDropPin }) {
  const [pinCurrentPosition, isLocating] = useLocateAction(useSavePin(item));
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.action };

  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        label="I’m here now"
        icon="locate-outline"
        isLoading={isLocating}
        onPress={pinCurrentPosition}
      />
      <Button {...buttonProps} label="Drop a pin" icon="pin-outline" onPress={onDropPin} />
    </View>
  );
}

const styles = StyleSheet.create({
  moveButton: { position: 'absolute', right: SPACING.sm, top: SPACING.sm },
  addressRow: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xxs, marginLeft: 14 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  action: { flexGrow: 1 },
});
