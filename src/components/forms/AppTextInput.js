import { useContext, useState } from 'react';
import { Platform, TextInput } from 'react-native';

import { InputFocusContext } from './InputFocusContext';
import { useTheme } from '../../theme/ThemeProvider';
import { useStyles } from '../../theme/useStyles';
import { useMaxFontScale } from '../text/FontScaleLimit';

/** A themed input without a frame. `label` is its accessibility label. */
export function AppTextInput({
  label,
  variant = 'input',
  value,
  onChangeText,
  onFocus,
  multiline = false,
  style,
  ...inputProps
}) {
  const { colors, name: themeName, typography } = useTheme();
  const styles = useStyles(createStyles);
  const maxFontScale = useMaxFontScale(variant);
  const reportFocus = useContext(InputFocusContext);
  const [bufferedValue, setBufferedValue] = useBufferedValue(value);
  const isBuffered = reportFocus !== null && value !== undefined;
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...font } = typography[variant];

  function handleChangeText(text) {
    if (isBuffered) setBufferedValue(text);
    onChangeText?.(text);
  }

  function handleFocus(event) {
    reportFocus?.(event.currentTarget);
    onFocus?.(event);
  }

  return (
    <TextInput
      aria-label={label}
      value={isBuffered ? bufferedValue : value}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      multiline={multiline}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // Android draws the highlight opaque; iOS makes it translucent and also tints the caret.
      selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.accent}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={themeName}
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.input, font, multiline && [styles.multiline, { lineHeight }], style]}
      {...inputProps}
    />
  );
}

// A sheet receives its owner's state one commit late. An input that rendered the stale `value` in
// between would revert the keystroke and move the caret, so it shows the typed text until then.
function useBufferedValue(value) {
  const [bufferedValue, setBufferedValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setBufferedValue(value);
  }
  return [bufferedValue, setBufferedValue];
}

function createStyles({ colors }) {
  return {
    input: { color: colors.text, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0, padding: 0 },
    multiline: { verticalAlign: 'top' },
  };
}
