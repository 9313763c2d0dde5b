import { useState } from 'react';
import { View } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { FieldMessage } from './FieldMessage';
import { useStyles } from '../../theme/useStyles';
import { AppText } from '../text/AppText';

const COUNTER_THRESHOLD_RATIO = 0.8;

/**
 * An underlined field with a label, and its `error`, `success` or `hint` below. `maxLength` only
 * drives the counter: pasted text is never cut, and the form's schema reports the excess.
 */
export function TextField({
  label,
  labelTone,
  variant = 'input',
  value,
  error,
  success,
  hint,
  maxLength = Infinity,
  prefix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const feedback = selectFeedback({ error, success, hint });
  const length = value?.trim().length ?? 0;
  const hasCounter = length >= maxLength * COUNTER_THRESHOLD_RATIO;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={style}>
      <AppText variant="label" tone={labelTone}>
        {label}
      </AppText>
      <View
        style={[styles.inputRow, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {prefix && (
          <AppText aria-hidden variant={variant} tone="muted">
            {prefix}
          </AppText>
        )}
        <AppTextInput
          label={label}
          variant={variant}
          value={value}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {(feedback || hasCounter) && (
        <View style={styles.footer}>
          {feedback && <FieldMessage {...feedback} style={styles.feedback} />}
          {hasCounter && (
            <AppText
              variant="label"
              tone={length > maxLength ? 'danger' : 'muted'}
              style={styles.counter}
            >
              {`${length} / ${maxLength}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

function selectFeedback({ error, success, hint }) {
  if (error) return { message: error, tone: 'danger' };
  if (success) return { message: success, tone: 'success' };
  return hint ? { message: hint, tone: 'muted' } : null;
}

function createStyles({ colors, sizes, spacing }) {
  return {
    inputRow: {
      alignItems: 'center',
      borderBottomColor: colors.borderStrong,
      borderBottomWidth: sizes.hairline,
      flexDirection: 'row',
    },
    focused: { borderBottomColor: colors.accent },
    invalid: { borderBottomColor: colors.danger },
    input: {
      flex: 1,
      maxHeight: 188,
      minHeight: sizes.touchTarget,
      paddingBottom: 10,
      paddingTop: 10,
    },
    footer: {
      flexDirection: 'row',
      gap: spacing.md,
      justifyContent: 'flex-end',
      marginTop: spacing.sm,
    },
    feedback: { flex: 1 },
    counter: { marginTop: 3 },
  };
}
