import { PinEditorScreen } from './PinEditorScreen';

export const MAP_ROUTES = [
  // The swipe that goes back on iOS would compete with panning the map.
  { name: 'PinEditor', component: PinEditorScreen, options: { gestureEnabled: false } },
];
