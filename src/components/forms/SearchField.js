import { PillField } from './PillField';
import { IconButton } from '../controls/IconButton';
import { FontScaleLimit } from '../text/FontScaleLimit';

/** A search box with a clear button. `label` is also its placeholder. */
export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  return (
    <FontScaleLimit>
      <PillField
        role="searchbox"
        icon="search-outline"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          value !== '' && (
            <IconButton
              variant="plain"
              icon="close-circle"
              label="Clear search"
              onPress={() => onChangeText('')}
            />
          )
        }
        {...fieldProps}
      />
    </FontScaleLimit>
  );
}
