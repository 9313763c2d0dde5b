import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { unzipSync } from 'fflate';

import { createDamagedFileError } from './errors';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isArchive(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function unzipArchive({ fileName, bytes }, filter) {
  try {
    // macOS writes UTF-8 names without setting the flag that says so.
    return unzipSync(bytes, { filter, filenameDecoder: (name) => legacyHookDecode(name) });
  } catch (error) {
    throw createDamagedFileError(fileName, 'it’s incomplete or has a password', error);
  }
}

/** Returns `{ path, sizeBytes }` for each entry, without expanding any. */
export function listArchiveEntries(file) {
  const entries = [];
  unzipArchive(file, ({ name, size, originalSize }) => {
    entries.push({ path: name, sizeBytes: Math.max(size, originalSize) });
    return false;
  });
  return entries;
}

/** Returns the bytes of `entries`, by path. None grows beyond its listed size. */
export function extractArchiveEntries(file, entries) {
  const pathSet = new Set(entries.map((entry) => entry.path));
  return unzipArchive(file, ({ name, size, originalSize }) => {
    if (!pathSet.has(name)) return false;
    // Deflate adds very little even to incompressible data, so such a size is understated.
    if (size > originalSize * 1.1 + 256) {
      throw new RangeError(`Entry ${name} has size ${size} but originalSize ${originalSize}`);
    }
    return true;
  });
}

/** Groups `entries` so that each group expands to about `maxBytes`, with one pass over the archive. */
export function groupEntriesBySize(entries, maxBytes) {
  const groups = [];
  let groupBytes = Infinity;
  for (const entry of entries) {
    if (groupBytes + entry.sizeBytes > maxBytes) {
      groups.push([]);
      groupBytes = 0;
    }
    groups.at(-1).push(entry);
    groupBytes += entry.sizeBytes;
  }
  return groups;
}
