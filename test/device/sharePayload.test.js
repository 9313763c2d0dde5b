// The payloads have the shapes that expo-share-intent's Swift and Kotlin modules emit.
import { parseSharePayload } from '../../src/device/sharePayload';

const MAP_URL = 'https://maps.example.org/place/Café_(Lisboa)/@38.71,-9.14';
const EMPTY_SHARE = { text: '', title: '', imageUris: [] };

test.each([
  {
    name: 'a link, uncut',
    payload: { weburls: [{ url: MAP_URL, meta: '' }], type: 'weburl' },
    expected: { text: MAP_URL },
  },
  {
    name: 'a Safari page that has a <base> element',
    payload: {
      weburls: [
        {
          url: 'https://maps.example.org/',
          meta: JSON.stringify({ title: 'Café', pageUrl: MAP_URL }),
        },
      ],
      type: 'weburl',
    },
    expected: { text: MAP_URL, title: 'Café' },
  },
  { name: 'plain text', payload: { text: 'Heat', type: 'text' }, expected: { text: 'Heat' } },
  {
    name: 'an image beside a video',
    payload: {
      files: [
        { path: 'file:///group/a.heic', mimeType: 'image/heic' },
        { path: 'file:///group/b.mov', mimeType: 'video/quicktime' },
      ],
      type: 'media',
    },
    expected: { imageUris: ['file:///group/a.heic'] },
  },
])('iOS: parses $name', ({ payload, expected }) => {
  expect(parseSharePayload(JSON.stringify(payload))).toEqual({ ...EMPTY_SHARE, ...expected });
});

test.each([
  {
    name: 'a link with its title, uncut',
    payload: { text: MAP_URL, meta: { title: 'Café' }, type: 'text' },
    expected: { text: MAP_URL, title: 'Café' },
  },
  {
    name: 'an intent without extras',
    payload: { text: null, meta: { title: null }, type: 'text' },
    expected: {},
  },
  {
    name: 'one image, whose list also holds the type',
    payload: {
      files: [{ contentUri: 'content://media/1', mimeType: 'image/png' }, ['type', 'file']],
    },
    expected: { imageUris: ['content://media/1'] },
  },
  {
    name: 'two images of the same name',
    payload: {
      files: [
        { contentUri: 'content://media/1', filePath: '/cache/image.jpg', mimeType: 'image/jpeg' },
        { contentUri: 'content://media/2', filePath: '/cache/image.jpg', mimeType: 'image/jpeg' },
      ],
      type: 'file',
    },
    expected: { imageUris: ['content://media/1', 'content://media/2'] },
  },
])('Android: parses $name', ({ payload, expected }) => {
  expect(parseSharePayload(payload)).toEqual({ ...EMPTY_SHARE, ...expected });
});
