import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseSharedText } from '../../../functions/shared/parseSharedText';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { PillField } from '../../components/forms/PillField';
import { hasPin } from '../../domain/map/geodesy';
import { SPACING } from '../../theme/metrics';

const LABEL = 'Coordinates or a map link';

/** Places the pin without dragging: calls `onPoint` whenever the text holds coordinates. */
export function CoordinatesField({ onPoint }) {
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);

  function handleChange(nextText) {
    setText(nextText);
    setHasError(false);
    const parsedShare = parseSharedText(nextText);
    if (hasPin(parsedShare)) onPoint(parsedShare);
  }

  function validateText() {
    setHasError(text.trim() !== '' && !hasPin(parseSharedText(text)));
  }

  return (
    <View style={styles.container}>
      <PillField
        label={LABEL}
        placeholder={LABEL}
        icon="link-outline"
        value={text}
        onChangeText={handleChange}
        onSubmitEditing={validateText}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
      />
      {hasError && (
        <FieldMessage message="No coordinates in that. Try the form 38.7120, -9.1410." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.md, paddingHorizontal: SPACING.screen },
});
