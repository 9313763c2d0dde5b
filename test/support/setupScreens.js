import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import { WAIT_TIMEOUT_MS } from './waitUntil';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup refers to an export that this version lacks, so its layout is faked here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 80 }),
  };
});

// @exodus/bytes detects Node, and then expects Node's decoder where the preset installed Expo's.
globalThis.TextDecoder = TextDecoder;

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// The emulators update the screens at any moment, so React must not expect every update in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
