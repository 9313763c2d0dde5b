import { CollectionDetailScreen } from './CollectionDetailScreen';
import { EditCollectionScreen } from './EditCollectionScreen';

export const COLLECTIONS_ROUTES = [
  { name: 'CollectionDetail', component: CollectionDetailScreen },
  { name: 'EditCollection', component: EditCollectionScreen },
];
