import { useController } from 'react-hook-form';

import { DESCRIPTION_MAX_LENGTH, TITLE_MAX_LENGTH } from '../../../functions/shared/limits';
import { FormField } from '../forms/FormField';
import { WRAPPING_LINE_PROPS } from '../forms/wrappingLineProps';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';

const VISIBILITY_OPTIONS = {
  private: { title: 'Private', subtitle: 'Only you', icon: 'lock-closed-outline' },
  followers: { title: 'Followers', subtitle: 'Everyone who follows you', icon: 'people-outline' },
};

export function TitleField(fieldProps) {
  return (
    <FormField
      name="title"
      label="Title"
      aria-label="Collection title"
      placeholder="A trip, a mood, a year…"
      variant="section"
      maxLength={TITLE_MAX_LENGTH}
      {...WRAPPING_LINE_PROPS}
      {...fieldProps}
    />
  );
}

export function DescriptionField({ control }) {
  return (
    <FormField
      control={control}
      name="description"
      label="Description"
      placeholder="What ties it together? (optional)"
      maxLength={DESCRIPTION_MAX_LENGTH}
      multiline
    />
  );
}

export function VisibilityField({ control, ...listGroupProps }) {
  const { field } = useController({ control, name: 'visibility' });

  return (
    <ListGroup title="Who can see it" {...listGroupProps}>
      {Object.entries(VISIBILITY_OPTIONS).map(([visibility, rowProps]) => (
        <ListRow
          key={visibility}
          isSelected={field.value === visibility}
          onPress={() => field.onChange(visibility)}
          {...rowProps}
        />
      ))}
    </ListGroup>
  );
}
