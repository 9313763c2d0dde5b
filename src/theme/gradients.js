import { KIND_GRADIENTS } from './colors';

const COLOR_STOPS = [0, 0.52, 1];
const AVATAR_GRADIENTS = Object.values(KIND_GRADIENTS);

// Every direction starts at the top, which keeps the dark end under a title drawn there.
const DIRECTIONS = [
  { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
  { start: { x: 0.16, y: -0.09 }, end: { x: 0.84, y: 1.09 } },
  { start: { x: -0.09, y: 0.16 }, end: { x: 1.09, y: 0.84 } },
  { start: { x: 0.4, y: -0.07 }, end: { x: 0.6, y: 1.07 } },
  { start: { x: 0.72, y: -0.1 }, end: { x: 0.28, y: 1.1 } },
];

function selectById(options, id) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) >>> 0;
  }
  return options[hash % options.length];
}

/** LinearGradient props for an item without an image. The angle is constant for an `id`. */
export function getKindGradient(kind, id) {
  return { colors: KIND_GRADIENTS[kind], locations: COLOR_STOPS, ...selectById(DIRECTIONS, id) };
}

/** LinearGradient props for a user without an avatar. The colours are constant for a `userId`. */
export function getAvatarGradient(userId) {
  return { colors: selectById(AVATAR_GRADIENTS, userId), locations: COLOR_STOPS, ...DIRECTIONS[1] };
}
