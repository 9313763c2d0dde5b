import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/status/Banner';
import { useTables } from '../../hooks/useAccount';
import { useRelationRefresh } from '../../hooks/useRelationRefresh';
import { hasPulledRelations, selectFollowerIds } from '../../store/relations';

function hasNoFollowers(tables) {
  return hasPulledRelations(tables) && selectFollowerIds(tables).size === 0;
}

/** A note fans out at publish time, so a note without followers is never delivered. */
export function NoFollowersNotice() {
  const navigation = useNavigation();
  const isVisible = useTables(hasNoFollowers);
  useRelationRefresh(isVisible);

  if (!isVisible) return null;
  return (
    <Banner
      icon="people-outline"
      title="Nobody follows you yet"
      message="A note only reaches the people who follow you when you publish it."
      action={{ label: 'Share my profile', onPress: () => navigation.navigate('ShareProfile') }}
    />
  );
}
