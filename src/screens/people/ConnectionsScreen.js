import { useState } from 'react';

import { PeopleScreenLayout } from './PeopleScreenLayout';
import { RelationList } from './RelationList';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { selectFolloweeIds, selectFollowerIds } from '../../store/relations';

const SEGMENTS = [
  {
    value: 'following',
    label: 'Following',
    selectUserIds: selectFolloweeIds,
    emptyState: {
      title: 'You don’t follow anyone yet.',
      accent: 'yet.',
      message: 'Follow someone to see their finds in Circle and their places on your map.',
    },
    action: { label: 'Find people to follow', icon: 'person-add-outline' },
    actionRouteName: 'FindPeople',
  },
  {
    value: 'followers',
    label: 'Followers',
    selectUserIds: selectFollowerIds,
    emptyState: {
      title: 'Nobody follows you yet.',
      accent: 'yet.',
      message: 'Followers see what you save, unless you keep it private. Only you see this list.',
    },
    action: { label: 'Share my profile', icon: 'qr-code-outline' },
    actionRouteName: 'ShareProfile',
  },
];

export function ConnectionsScreen({ navigation }) {
  const [segmentValue, setSegmentValue] = useState('following');
  const { selectUserIds, emptyState, action, actionRouteName } = SEGMENTS.find(
    ({ value }) => value === segmentValue,
  );

  return (
    <PeopleScreenLayout
      label="Only you see these lists"
      title="Your people."
      accent="people."
      trailing={
        <IconButton
          icon="person-add-outline"
          label="Find people"
          onPress={() => navigation.navigate('FindPeople')}
        />
      }
      control={
        <SegmentedControl options={SEGMENTS} value={segmentValue} onChange={setSegmentValue} />
      }
    >
      <RelationList
        selectUserIds={selectUserIds}
        emptyState={{
          ...emptyState,
          icon: 'people-outline',
          action: { ...action, onPress: () => navigation.navigate(actionRouteName) },
        }}
      />
    </PeopleScreenLayout>
  );
}
