import { cleanText } from '../titleNoise.js';
import { createPosition } from './coordinates.js';
import { decodePlusCode } from './gridCodes.js';
import { parsePositionText } from './placeText.js';

// Inside a sentence, only four or more decimals are unmistakably coordinates.
const INLINE_PAIR_PATTERN =
  /(?:^|[\s(])(?:lat[a-z]*:? ?)?(-?\d{1,2}\.\d{4,})[,\s]\s?(?:l[a-z]+:? ?)?(-?\d{1,3}\.\d{4,})\)?/i;
const LEADING_PLUS_CODE_PATTERN = /^[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b/;

function parsePositionLines(text) {
  const lines = text
    .split(/[\r\n]+/)
    .map(cleanText)
    .filter(Boolean);
  const positionLine = lines.find(parsePositionText);
  if (!positionLine) return null;
  const [name, ...addressLines] = lines.filter((line) => line !== positionLine);
  return { position: parsePositionText(positionLine), name, address: addressLines.join(', ') };
}

function parseInlinePair(text) {
  const match = INLINE_PAIR_PATTERN.exec(text);
  const position = match && createPosition(Number(match[1]), Number(match[2]));
  return (
    position && {
      position,
      name: text
        .replace(match[0], '')
        .replace(/[:,.]$/, '')
        .trim(),
    }
  );
}

function parsePlusCodeAddress(text) {
  const match = LEADING_PLUS_CODE_PATTERN.exec(text);
  return match && { position: decodePlusCode(match[0]), name: text };
}

/** Reads text that has coordinates or a plus code into `{ position, name, address }`, or null. */
export function parseTypedPlace(text) {
  return parsePositionLines(text) ?? parseInlinePair(text) ?? parsePlusCodeAddress(text);
}
