import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormField({ control, name, error, onChangeText, onBlur, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange: setValue, onBlur: markTouched } = field;

  function handleChangeText(text) {
    setValue(text);
    onChangeText?.(text);
  }

  function handleBlur(event) {
    markTouched();
    onBlur?.(event);
  }

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...textFieldProps}
    />
  );
}
