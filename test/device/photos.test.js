import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photos } from '../../src/device/photos';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const SOURCE_URI = 'file:///picker/IMG_0001.HEIC';
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

function mockSourceImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      const outputFile = new File(Paths.cache, 'encoded.jpg');
      outputFile.write(JPEG_BYTES);
      return { uri: outputFile.uri };
    }),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

describe('storePhoto', () => {
  test.each([
    { width: 4032, height: 3024, expectedSize: { width: 2048 } },
    { width: 1170, height: 2532, expectedSize: { height: 2048 } },
  ])('downscales $width x $height by its long edge', async ({ expectedSize, ...size }) => {
    const { context } = mockSourceImage(size);

    await photos.storePhoto(SOURCE_URI);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  test('does not upscale a small image', async () => {
    const { context } = mockSourceImage({ width: 640, height: 480 });

    await photos.storePhoto(SOURCE_URI);

    expect(context.resize).not.toHaveBeenCalled();
  });

  test('stores the re-encoded bytes of a small image, not its original', async () => {
    mockSourceImage({ width: 640, height: 480 });

    const path = await photos.storePhoto(SOURCE_URI);

    expect(await photos.readBytes(path)).toEqual(JPEG_BYTES);
  });

  test('returns a path relative to the document directory', async () => {
    mockSourceImage({ width: 640, height: 480 });

    const path = await photos.storePhoto(SOURCE_URI);

    expect(photos.getUri(path)).toBe(`${Paths.document.uri}${path}`);
  });

  test('releases the decoded image when encoding fails', async () => {
    const { image } = mockSourceImage({ width: 640, height: 480 });
    image.saveAsync.mockRejectedValue(new Error('Disk full'));

    await expect(photos.storePhoto(SOURCE_URI)).rejects.toThrow('Disk full');

    expect(image.release).toHaveBeenCalled();
  });
});

describe('deletion', () => {
  test('deletes a stored photo', async () => {
    const path = await photos.storeBytes(JPEG_BYTES);

    await photos.deletePhoto(path);

    expect(new File(photos.getUri(path)).exists).toBe(false);
  });

  test('accepts a photo that is already gone', async () => {
    await expect(photos.deletePhoto('photos/missing.jpg')).resolves.toBeUndefined();
  });

  test('deletes all photos', async () => {
    const path = await photos.storeBytes(JPEG_BYTES);

    await photos.deleteAllPhotos();

    expect(new File(photos.getUri(path)).exists).toBe(false);
  });

  test('clears the cache of downloaded photos too', async () => {
    Image.clearDiskCache.mockClear();

    await photos.deleteAllPhotos();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('stores photos again after all were deleted', async () => {
    await photos.deleteAllPhotos();

    const path = await photos.storeBytes(JPEG_BYTES);

    expect(await photos.readBase64(photos.getUri(path))).toBe('/9j/');
  });
});

describe('pickers', () => {
  test('returns at most maxCount photos when the picker ignores the limit', async () => {
    const assets = [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }, { uri: 'file:///c.jpg' }];
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    expect(await photos.pickFromLibrary({ maxCount: 2 })).toEqual([
      'file:///a.jpg',
      'file:///b.jpg',
    ]);
  });

  test('returns no photos when the library is cancelled', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pickFromLibrary({ maxCount: 1 })).toEqual([]);
  });

  test('returns null when the camera is cancelled', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.takePhoto()).toBeNull();
  });
});

describe('claimPendingPhotos', () => {
  test.each([
    ['a photo', { canceled: false, assets: [{ uri: SOURCE_URI }] }, [SOURCE_URI]],
    ['an error', { code: 'ERR_PICKER', message: 'Failed' }, []],
    ['null', null, []],
  ])('returns the URIs of a pending result that is %s', async (_, result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photos.claimPendingPhotos()).toEqual(expectedUris);
  });
});
