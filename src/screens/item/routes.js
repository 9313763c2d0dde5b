import { BrowserScreen } from './BrowserScreen';
import { EditItemScreen } from './EditItemScreen';
import { ItemDetailScreen } from './ItemDetailScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const ITEM_ROUTES = [
  { name: 'ItemDetail', component: ItemDetailScreen },
  { name: 'EditItem', component: EditItemScreen },
  // The back swipe would take over a pan across the zoomed photo.
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'Browser', component: BrowserScreen },
];
