import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';

import { AppList } from '../../components/lists/AppList';
import { MediaRow } from '../../components/lists/MediaRow';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { RelationButton } from '../../components/people/RelationButton';
import { Handle } from '../../components/text/Handle';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { SPACING } from '../../theme/metrics';

const PersonRow = memo(function PersonRow({ person }) {
  const navigation = useNavigation();

  return (
    <MediaRow
      leading={<PersonAvatar person={person} size={48} />}
      title={person.displayName}
      meta={<Handle handle={person.handle} />}
      label={`${person.displayName}, @${person.handle}`}
      trailing={<RelationButton person={person} isInRow />}
      isTrailingWide
      onPress={() => navigation.navigate('PersonProfile', { userId: person.id })}
    />
  );
});

/** Profiles that open PersonProfile, each with its Follow, Unfollow or Unblock button. */
export function PersonList({ people, ...listProps }) {
  const paddingBottom = useBottomPadding() + useKeyboardHeight();
  const renderRow = useCallback(({ item }) => <PersonRow person={item} />, []);

  return (
    <AppList
      data={people}
      keyExtractor={(person) => person.id}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom, paddingHorizontal: SPACING.screen }}
      {...listProps}
    />
  );
}
