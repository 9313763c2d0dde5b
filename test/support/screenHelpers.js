import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { BackHandler, Platform } from 'react-native';

/** Returns the URI of each rendered image. Thumbnails are decorative, so no role finds them. */
export function listImageUris(app) {
  return app.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
}

export function expectTextToDisappear(app, text) {
  return waitFor(() => expect(app.queryAllByText(text).length).toBe(0));
}

/** Call before rendering. Returns a function that presses Android's back button. */
export function mockAndroidBackButton() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // Android calls the listeners from last to first, until one returns true.
  return () => act(async () => [...listeners].findLast((listener) => listener()));
}

export function scrollList(element, { offsetPoints, contentHeightPoints }) {
  fireEvent.scroll(element, {
    nativeEvent: {
      contentOffset: { x: 0, y: offsetPoints },
      contentSize: { width: 390, height: contentHeightPoints },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}
