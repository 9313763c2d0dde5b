import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/status/EmptyState';
import { PendingPullState } from '../../components/status/PendingPullState';
import { useTables } from '../../hooks/useAccount';
import { getFolloweeCursorId } from '../../store/circleRows';

function getEmptyStateProps(relation, { handle }) {
  const propsByRelation = {
    self: {
      icon: 'albums-outline',
      title: 'No shared collections yet.',
      message: 'Make a collection visible to followers and it appears here.',
    },
    following: {
      icon: 'albums-outline',
      title: 'No shared collections yet.',
      message: `When @${handle} shares one, it appears here. Their saves show up in your Circle.`,
    },
    none: {
      icon: 'lock-closed-outline',
      title: 'Collections are for followers.',
      accent: 'followers.',
      message: `Follow @${handle} to browse them, and to see their finds in your Circle and on your map.`,
    },
    blocked: {
      icon: 'ban-outline',
      title: `You blocked @${handle}.`,
      message: 'They can’t follow you, see your saves or message you.',
    },
  };
  return propsByRelation[relation];
}

/** Says why a profile lists no collections. */
export function ProfileEmptyState({ person, relation }) {
  const isPulled = useTables((tables) => tables.cursors.has(getFolloweeCursorId(person.id)));

  if (relation === 'following' && !isPulled) {
    return <PendingPullState subject="Their collections" />;
  }
  return <EmptyState {...getEmptyStateProps(relation, person)} style={styles.emptyState} />;
}

const styles = StyleSheet.create({
  emptyState: { paddingBottom: 0, paddingTop: 56 },
});
