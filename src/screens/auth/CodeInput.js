import { View } from 'react-native';

import { LOGIN_CODE_LENGTH } from '../../../functions/shared/limits';
import { AppTextInput } from '../../components/forms/AppTextInput';
import { AppText } from '../../components/text/AppText';
import { useStyles } from '../../theme/useStyles';

const DIGIT_INDEXES = [...Array(LOGIN_CODE_LENGTH).keys()];

/** One box per digit, under a single invisible input so that autofill and paste work. */
export function CodeInput({ value, onChange, isInvalid }) {
  const styles = useStyles(createStyles);

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '');
    // Typing or pasting after a complete code starts a new one.
    const isRestarting = value.length === LOGIN_CODE_LENGTH && digits.length > LOGIN_CODE_LENGTH;
    onChange(digits.slice(isRestarting ? LOGIN_CODE_LENGTH : 0).slice(-LOGIN_CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="code">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        label="Login code"
        value={value}
        onChangeText={handleChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.input}
      />
    </View>
  );
}

function createStyles({ colors, sizes, spacing }) {
  return {
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.borderStrong,
      borderRadius: 12,
      borderWidth: sizes.hairline,
      flex: 1,
      justifyContent: 'center',
      minHeight: 62,
    },
    activeBox: { borderColor: colors.accent },
    invalidBox: { borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less. The opacity also hides the
    // caret, because `caretHidden` disables the Paste menu on Android.
    input: {
      height: '100%',
      color: 'transparent',
      opacity: 0.02,
      position: 'absolute',
      width: '100%',
    },
  };
}
