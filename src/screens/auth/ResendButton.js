import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/text/AppText';
import { SIZES } from '../../theme/metrics';

const TICK_INTERVAL_MS = 1000;

function formatCountdown(remainingMs) {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Counts down to `resendAt`, then offers a new code. */
export function ResendButton({ resendAt, onPress, isLoading }) {
  const [nowMs, setNowMs] = useState(Date.now);
  const isWaiting = nowMs < resendAt;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <View style={styles.row}>
      {isWaiting ? (
        <AppText variant="label">{`Send a new code in ${formatCountdown(resendAt - nowMs)}`}</AppText>
      ) : (
        <Button
          label="Send a new code"
          variant="secondary"
          size="small"
          onPress={onPress}
          isLoading={isLoading}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', minHeight: SIZES.touchTarget },
});
