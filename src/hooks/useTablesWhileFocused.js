import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAccount, useTables } from './useAccount';

/** As useTables, but constant while the screen is covered, so that an import does not update it. */
export function useTablesWhileFocused(selector) {
  const { database } = useAccount();
  const isFocused = useIsFocused();
  const tablesAtBlur = useMemo(
    () => (isFocused ? null : database.getTables()),
    [database, isFocused],
  );
  return useTables((tables) => selector(tablesAtBlur ?? tables));
}
