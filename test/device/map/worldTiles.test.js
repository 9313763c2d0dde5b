import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';

import { createWorldTileLoader } from '../../../src/device/map/worldTiles';
import { PALETTE_CHUNK_OFFSET } from '../../../src/domain/map/tileFormat';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const DARK_PALETTE_BYTE = 7;

/** Makes the bundled archive a small one with `hash`, and returns its asset. */
function bundleArchive(hash) {
  const tileBytes = new Uint8Array(PALETTE_CHUNK_OFFSET + 1);
  const archiveFile = new File(Paths.cache, 'world.zip');
  archiveFile.write(
    zipSync({
      'sea.png': tileBytes,
      '0/0/0.png': tileBytes,
      'palettes/dark.plte': Uint8Array.of(DARK_PALETTE_BYTE),
    }),
  );
  const asset = { hash, localUri: archiveFile.uri, downloadAsync: jest.fn() };
  Asset.fromModule.mockReturnValue(asset);
  return asset;
}

function loadAfterRestart() {
  return createWorldTileLoader()('dark');
}

test('unpacks each tile in the palette of the theme', async () => {
  bundleArchive('palette');

  const directoryUri = await loadAfterRestart();

  const bytes = await new File(directoryUri, '0/0/0.png').bytes();
  expect(bytes[PALETTE_CHUNK_OFFSET]).toBe(DARK_PALETTE_BYTE);
});

test('unpacks once for maps that open at the same time', async () => {
  const archive = bundleArchive('concurrent');
  const loadWorldTiles = createWorldTileLoader();

  await Promise.all([loadWorldTiles('dark'), loadWorldTiles('dark')]);

  expect(archive.downloadAsync).toHaveBeenCalledTimes(1);
});

test('reuses the tiles after a restart', async () => {
  const archive = bundleArchive('restart');
  await loadAfterRestart();

  await loadAfterRestart();

  expect(archive.downloadAsync).toHaveBeenCalledTimes(1);
});

test.each([
  { cause: 'an interrupted attempt', missingPath: 'complete' },
  { cause: 'the system trimmed the cache', missingPath: 'sea.png' },
])('unpacks again after $cause', async ({ missingPath }) => {
  bundleArchive(`without-${missingPath}`);
  const missingFile = new File(await loadAfterRestart(), missingPath);
  missingFile.delete();

  await loadAfterRestart();

  expect(missingFile.exists).toBe(true);
});

test('removes the tiles of an earlier release', async () => {
  bundleArchive('earlier');
  const earlierTile = new File(await loadAfterRestart(), 'sea.png');
  bundleArchive('later');

  await loadAfterRestart();

  expect(earlierTile.exists).toBe(false);
});
