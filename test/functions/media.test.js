import sharp from 'sharp';

import { PROJECT_ID } from '../../dev/backend/settings';
import { PHOTO_MAX_EDGE_PIXELS } from '../../functions/shared/limits';
import { buildMediaUrl, getThumbnailUrl } from '../../functions/shared/mediaUrls';
import { THUMBNAIL_EDGE_PIXELS } from '../../functions/src/media/jpeg';
import { MEDIA_QUOTA_BYTES } from '../../functions/src/media/mediaDocuments';
import { openAdminProject } from '../support/adminProject';
import { callFunction, createCaller, FUNCTIONS_URL } from '../support/callFunction';
import { createImage } from '../support/serverPhotos';

// Noise does not compress, so it makes large files.
const NOISE = { type: 'gaussian', mean: 128, sigma: 60 };

const admin = openAdminProject(PROJECT_ID);
afterAll(() => admin.close());

let caller;
beforeEach(async () => {
  caller = await createCaller();
});

function createJpeg(options) {
  return createImage(options).jpeg({ quality: 100 }).toBuffer();
}

function callUpload(bytes) {
  return callFunction('uploadMedia', { jpegBase64: bytes.toString('base64') }, caller);
}

async function uploadPhoto(bytes) {
  const { result } = await callUpload(bytes);
  return buildMediaUrl(FUNCTIONS_URL, result.mediaId);
}

async function downloadBytes(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function downloadMetadata(url) {
  return sharp(await downloadBytes(url)).metadata();
}

describe('uploadMedia', () => {
  test('keeps every byte of a photo that spans several documents', async () => {
    const bytes = await createJpeg({ width: 1400, height: 1400, noise: NOISE });

    const storedBytes = await downloadBytes(await uploadPhoto(bytes));

    expect(storedBytes.length).toBeGreaterThan(2 * 1024 ** 2);
    expect(storedBytes.equals(bytes)).toBe(true);
  });

  test('compresses a photo near the upload limit, so that one commit holds it', async () => {
    const bytes = await createJpeg({ width: 2048, height: 2048, noise: NOISE });

    const storedBytes = await downloadBytes(await uploadPhoto(bytes));

    expect(storedBytes.length).toBeLessThan(bytes.length / 2);
  });

  test('downscales a photo to the longest edge allowed', async () => {
    const url = await uploadPhoto(await createJpeg({ width: 1000, height: 4096 }));

    expect(await downloadMetadata(url)).toMatchObject({
      width: 500,
      height: PHOTO_MAX_EDGE_PIXELS,
    });
  });

  test('makes a thumbnail', async () => {
    const url = await uploadPhoto(await createJpeg({ width: 1600, height: 1200 }));

    const metadata = await downloadMetadata(getThumbnailUrl(url));

    expect(metadata).toMatchObject({ format: 'jpeg', width: THUMBNAIL_EDGE_PIXELS, height: 360 });
  });

  test.each([
    ['no bytes', () => Buffer.alloc(0)],
    ['a PNG', () => createImage().png().toBuffer()],
    ['a truncated JPEG', async () => (await createJpeg({ noise: NOISE })).subarray(0, 2000)],
  ])('refuses %s', async (description, createBytes) => {
    const { error } = await callUpload(await createBytes());

    expect(error).toMatchObject({
      status: 'INVALID_ARGUMENT',
      details: { reason: 'invalid-image' },
    });
  });

  test('refuses a photo that exceeds the quota', async () => {
    const media = { ownerId: caller.userId, sizeBytes: MEDIA_QUOTA_BYTES, chunkCount: 0 };
    await admin.firestore.collection('media').add(media);

    const { error } = await callUpload(await createJpeg());

    expect(error).toMatchObject({
      status: 'FAILED_PRECONDITION',
      details: { reason: 'quota-exceeded' },
    });
  });
});

describe('getMedia', () => {
  test('serves a JPEG that the phone may cache and a browser may not sniff', async () => {
    const response = await fetch(await uploadPhoto(await createJpeg()));

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'private, max-age=31536000, immutable',
      'content-type': 'image/jpeg',
      'x-content-type-options': 'nosniff',
    });
  });

  test.each([
    ['GET', '?id=missing', 404],
    ['GET', '?id=missing&size=thumbnail', 404],
    ['GET', '', 400],
    ['GET', '?id=a/chunks/0', 400],
    ['GET', '?id=a&id=b', 400],
    ['GET', '?id=a&size=large', 400],
    ['DELETE', '?id=a', 405],
  ])('answers %s getMedia%s with %d', async (method, queryString, expectedStatus) => {
    const response = await fetch(`${FUNCTIONS_URL}/getMedia${queryString}`, { method });

    expect(response.status).toBe(expectedStatus);
  });
});

test('deleteMedia removes the caller’s unused photo', async () => {
  const { result } = await callUpload(await createJpeg());

  await callFunction('deleteMedia', result, caller);

  expect((await fetch(buildMediaUrl(FUNCTIONS_URL, result.mediaId))).status).toBe(404);
});
