import { StyleSheet, View } from 'react-native';

import { usePendingCondition } from './usePendingCondition';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/text/AppText';
import { SIZES, SPACING } from '../../theme/metrics';

export function OlderMessagesButton({ isLoading, onPress }) {
  const pendingCondition = usePendingCondition();

  return (
    <View style={styles.container}>
      {pendingCondition ? (
        <AppText variant="caption" tone="muted" isCentered>
          Earlier messages load {pendingCondition}.
        </AppText>
      ) : (
        <Button
          label="Earlier messages"
          icon="arrow-up"
          variant="secondary"
          size="small"
          isLoading={isLoading}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.lg,
    minHeight: SIZES.touchTarget,
  },
});
