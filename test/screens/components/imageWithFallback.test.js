import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ImageWithFallback } from '../../../src/components/graphics/ImageWithFallback';
import { RuntimeContext } from '../../../src/hooks/useRuntime';
import { createFakeNetwork } from '../../fakes/fakeSystem';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));

function listImages() {
  return screen.root.findAllByType('ExpoImage');
}

function renderFailedImage({ isConnected }) {
  const network = createFakeNetwork();
  network.setConnected(isConnected);
  render(
    <RuntimeContext value={{ device: { network } }}>
      <View>
        <ImageWithFallback uri="https://example.org/poster.jpg" fallback={null} />
      </View>
    </RuntimeContext>,
  );
  fireEvent(listImages()[0], 'error');
  return network;
}

test('an image that failed offline loads again after reconnecting', () => {
  const network = renderFailedImage({ isConnected: false });

  act(() => network.setConnected(true));

  expect(listImages()).toHaveLength(1);
});

test('an image that failed online is not loaded again', () => {
  renderFailedImage({ isConnected: true });

  expect(listImages()).toHaveLength(0);
});
