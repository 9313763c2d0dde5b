import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ConnectionsScreen } from './ConnectionsScreen';
import { FindPeopleScreen } from './FindPeopleScreen';
import { PersonCollectionScreen } from './PersonCollectionScreen';
import { PersonProfileScreen } from './PersonProfileScreen';
import { ShareProfileScreen } from './ShareProfileScreen';

export const PEOPLE_ROUTES = [
  { name: 'BlockedPeople', component: BlockedPeopleScreen },
  { name: 'Connections', component: ConnectionsScreen },
  { name: 'FindPeople', component: FindPeopleScreen },
  { name: 'PersonCollection', component: PersonCollectionScreen },
  { name: 'PersonProfile', component: PersonProfileScreen },
  { name: 'ShareProfile', component: ShareProfileScreen },
];
