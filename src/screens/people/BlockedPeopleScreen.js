import { PeopleScreenLayout } from './PeopleScreenLayout';
import { RelationList } from './RelationList';
import { Banner } from '../../components/status/Banner';
import { selectBlockedIds } from '../../store/relations';

const EMPTY_STATE = {
  icon: 'shield-checkmark-outline',
  title: 'You haven’t blocked anyone.',
  accent: 'anyone.',
  message: 'To block someone, open the menu on their profile.',
};

export function BlockedPeopleScreen() {
  return (
    <PeopleScreenLayout
      label="Safety"
      title="Blocked people."
      accent="people."
      control={
        <Banner message="Blocked people can’t follow you, see your saves or message you. They aren’t told." />
      }
    >
      <RelationList selectUserIds={selectBlockedIds} emptyState={EMPTY_STATE} />
    </PeopleScreenLayout>
  );
}
