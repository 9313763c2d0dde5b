import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { PeopleScreenLayout } from './PeopleScreenLayout';
import { PersonList } from './PersonList';
import { useFollowBackSuggestions } from './useFollowBackSuggestions';
import { normalizeHandle } from '../../../functions/shared/schemas';
import { SearchField } from '../../components/forms/SearchField';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { EmptyState } from '../../components/status/EmptyState';
import { ErrorState } from '../../components/status/ErrorState';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { describeError } from '../../domain/errors';
import { useAccount } from '../../hooks/useAccount';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { searchPeople } from '../../store/people';

const SEARCH_DELAY_MS = 250;

/** While the next result is awaited, the previous one is narrowed to `prefix`. */
function usePeopleSearch(prefix) {
  const account = useAccount();
  const [requestedPrefix] = useDebounce(prefix, SEARCH_DELAY_MS);
  const {
    value = [],
    error,
    isLoading,
    reload,
  } = useRemoteValue(
    requestedPrefix ? ['peopleSearch', requestedPrefix] : null,
    () => searchPeople(account, requestedPrefix),
    { keepPreviousData: true },
  );

  return {
    people: prefix && !error ? value.filter((person) => person.handle.startsWith(prefix)) : [],
    isLoading: isLoading || prefix !== requestedPrefix,
    error,
    reload,
  };
}

export function FindPeopleScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const prefix = normalizeHandle(query);
  const { people, isLoading, error, reload } = usePeopleSearch(prefix);
  const suggestions = useFollowBackSuggestions();

  function renderEmptyState() {
    if (prefix && isLoading) return <SkeletonRows rowCount={3} />;
    if (prefix && error) {
      return <ErrorState isCompact message={describeError(error)} onRetry={reload} />;
    }
    return (
      <EmptyState
        isCompact
        icon={prefix ? 'search-outline' : 'at'}
        stampText="Good finds travel"
        title={prefix ? 'No handle starts like that.' : 'Who do you trade tips with?'}
        message={
          prefix
            ? 'Handles have only letters, digits and underscores. Check the spelling, or send them your profile.'
            : 'Type the start of their handle, or let them find you with your link or code.'
        }
        action={{
          label: 'Share my profile',
          icon: 'qr-code-outline',
          onPress: () => navigation.navigate('ShareProfile'),
        }}
      />
    );
  }

  return (
    <PeopleScreenLayout
      label="Your circle"
      title="Find people."
      accent="people."
      control={
        <SearchField label="Search by handle" value={query} onChangeText={setQuery} autoFocus />
      }
    >
      {!prefix && suggestions.length > 0 ? (
        <PersonList
          people={suggestions}
          ListHeaderComponent={<SectionHeader title="They follow you" />}
          ListFooterComponent={renderEmptyState()}
        />
      ) : (
        <PersonList people={people} ListEmptyComponent={renderEmptyState()} />
      )}
    </PeopleScreenLayout>
  );
}
