import { StyleSheet, View } from 'react-native';

import { RemovablePhoto } from './PhotoStrip';
import { TITLE_MAX_LENGTH } from '../../../functions/shared/limits';
import { TextField } from '../../components/forms/TextField';
import { WRAPPING_LINE_PROPS } from '../../components/forms/wrappingLineProps';
import { Thumbnail } from '../../components/graphics/Thumbnail';

const LONG_TITLE_LENGTH = 48;

export function TitleRow({ values, imageUrl, photo, error, onChangeTitle, onRemovePhoto }) {
  const { kind, url, title, fallbackTitle, isKindCustom } = values;
  const isKindDetected = !isKindCustom && (kind !== 'link' || url !== null);

  return (
    <View style={styles.row}>
      {photo ? (
        <RemovablePhoto
          photo={photo}
          label="Remove photo 1"
          onRemove={onRemovePhoto}
          style={styles.thumbnail}
        />
      ) : (
        <Thumbnail kind={kind} imageUri={imageUrl} size={null} style={styles.thumbnail} />
      )}
      <TextField
        aria-label="Title"
        label={isKindDetected ? `Looks like a ${kind}` : 'Title'}
        labelTone={isKindDetected ? 'accent' : 'muted'}
        placeholder={fallbackTitle ? 'Give it a name' : 'What did you find?'}
        variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'section'}
        value={title}
        onChangeText={onChangeTitle}
        error={error}
        maxLength={TITLE_MAX_LENGTH}
        {...WRAPPING_LINE_PROPS}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  thumbnail: { height: 96, width: 72 },
  field: { flex: 1 },
});
