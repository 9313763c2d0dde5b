import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CollectItemsSheet } from '../../components/collections/CollectItemsSheet';
import { Button } from '../../components/controls/Button';
import { DONE_LABELS } from '../../domain/itemText';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { updateItems } from '../../store/items';
import { SPACING } from '../../theme/metrics';

/** On a narrower phone the three buttons share a row only without icons. */
const ICONS_MIN_WINDOW_WIDTH = 375;

/** Collect, Write note and the done marker of the user's own item. */
export function ItemActions({ item }) {
  const account = useAccount();
  const navigation = useNavigation();
  const [isCollecting, setIsCollecting] = useState(false);
  const hasIcons = useWindowDimensions().width >= ICONS_MIN_WINDOW_WIDTH;
  const isDone = item.doneAt !== null;
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button };

  const [toggleDone] = useAction(async () => {
    await updateItems(account, [item.id], { doneAt: isDone ? null : Date.now() });
    account.device.haptics.notifySelection();
  });

  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        label="Collect"
        icon={hasIcons && 'albums-outline'}
        onPress={() => setIsCollecting(true)}
      />
      <Button
        {...buttonProps}
        label="Write note"
        icon={hasIcons && 'create-outline'}
        onPress={() => navigation.navigate('NoteComposer', { itemId: item.id })}
      />
      {item.kind in DONE_LABELS && (
        <Button
          {...buttonProps}
          role="checkbox"
          aria-checked={isDone}
          variant={isDone ? 'inverse' : 'secondary'}
          label={DONE_LABELS[item.kind]}
          icon={isDone ? 'checkmark-circle' : 'checkmark'}
          onPress={toggleDone}
        />
      )}
      <CollectItemsSheet
        isOpen={isCollecting}
        itemIds={[item.id]}
        onClose={() => setIsCollecting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
