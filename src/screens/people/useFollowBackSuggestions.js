import { useMemo, useState } from 'react';

import { useTables } from '../../hooks/useAccount';
import { useRelationRefresh } from '../../hooks/useRelationRefresh';
import { listPeople } from '../../store/people';
import { selectFolloweeIds, selectFollowerIds } from '../../store/relations';

/** Returns the followers whom the user did not follow on mount, so a row outlasts its Follow press. */
export function useFollowBackSuggestions() {
  const [initialFolloweeIds] = useState(useTables(selectFolloweeIds));
  const followerIds = useTables(selectFollowerIds);
  const peopleTable = useTables((tables) => tables.people);
  useRelationRefresh();

  return useMemo(
    () => listPeople(peopleTable, followerIds).filter(({ id }) => !initialFolloweeIds.has(id)),
    [followerIds, initialFolloweeIds, peopleTable],
  );
}
