import { isWorkletFunction } from 'react-native-worklets';

import { FILM, openItemDetail } from '../../support/library';

/** Jest runs no gestures, so this returns the handler that the zoom library would call. */
async function openPhotoViewer() {
  const { app } = await openItemDetail({ ...FILM, imageUrl: 'https://cinema.example/poster.jpg' });
  await app.pressButton('View photo');
  await app.findByLabelText(`Photo of ${FILM.title}`);
  return { app, onSwipe: app.UNSAFE_getByProps({ extendGestures: true }).props.onSwipe };
}

describe('the photo viewer', () => {
  test('closes on a swipe down', async () => {
    const { app, onSwipe } = await openPhotoViewer();

    onSwipe('down');

    expect(await app.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  });

  test('has a swipe handler that can run on the UI thread', async () => {
    const { onSwipe } = await openPhotoViewer();

    expect(isWorkletFunction(onSwipe)).toBe(true);
  });
});
