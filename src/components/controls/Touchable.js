import { Pressable, StyleSheet } from 'react-native';

import { SIZES } from '../../theme/metrics';

/** The base of every control: a role, a mandatory `label`, a pressed state and a 44 pt target. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  if (label === undefined) throw new TypeError('Touchable requires the prop `label`.');

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  pressed: { opacity: 0.64 },
  disabled: { opacity: 0.4 },
});
