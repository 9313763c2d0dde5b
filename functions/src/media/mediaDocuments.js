// media/{id} describes a photo. Its bytes are in media/{id}/chunks: `thumbnail`, then `0`, `1`, …
// One commit writes or deletes all of them, so a photo is never partly stored.
import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { idSchema } from '../idSchemas.js';
import { queryMediaUsage } from '../queries.js';

export const MEDIA_QUOTA_BYTES = 2 * 1024 ** 3;

// A document holds at most 1 MiB, its path included.
const CHUNK_SIZE_BYTES = 1_000_000;
const THUMBNAIL_CHUNK_ID = 'thumbnail';

function getChunkReference(firestore, mediaId, chunkId) {
  return firestore.doc(`media/${mediaId}/chunks/${chunkId}`);
}

function getOriginalReferences(firestore, { mediaId, chunkCount }) {
  return Array.from({ length: chunkCount }, (_, index) =>
    getChunkReference(firestore, mediaId, index),
  );
}

function getSizeBytes({ original, thumbnail }) {
  return original.length + thumbnail.length;
}

/** Parallel uploads do not see each other, so the quota can be exceeded by the photos in flight. */
export async function hasQuotaFor(firestore, { ownerId, photo }) {
  const usage = await queryMediaUsage(firestore, { userId: ownerId }).get();
  return usage.data().usedBytes + getSizeBytes(photo) <= MEDIA_QUOTA_BYTES;
}

/** Adds the writes for `photo` ({ original, thumbnail }) to `transaction`, and returns its id. */
export function addMedia(firestore, transaction, { ownerId, photo }) {
  const mediaId = randomUUID();
  const chunkCount = Math.ceil(photo.original.length / CHUNK_SIZE_BYTES);

  transaction.set(firestore.doc(`media/${mediaId}`), {
    ownerId,
    chunkCount,
    sizeBytes: getSizeBytes(photo),
    serverCreatedAt: FieldValue.serverTimestamp(),
  });
  transaction.set(getChunkReference(firestore, mediaId, THUMBNAIL_CHUNK_ID), {
    bytes: photo.thumbnail,
  });
  getOriginalReferences(firestore, { mediaId, chunkCount }).forEach((reference, index) => {
    const offset = index * CHUNK_SIZE_BYTES;
    const bytes = photo.original.subarray(offset, offset + CHUNK_SIZE_BYTES);
    transaction.set(reference, { bytes });
  });
  return mediaId;
}

/** Returns the fields of media/{mediaId}, or null. `mediaId` may come from a URL that a client wrote. */
export async function readMedia(firestore, mediaId) {
  if (!v.is(idSchema, mediaId)) return null;
  return (await firestore.doc(`media/${mediaId}`).get()).data() ?? null;
}

export async function readThumbnail(firestore, mediaId) {
  const chunk = await getChunkReference(firestore, mediaId, THUMBNAIL_CHUNK_ID).get();
  return chunk.get('bytes') ?? null;
}

export async function readOriginal(firestore, mediaId) {
  const media = await readMedia(firestore, mediaId);
  if (!media) return null;

  const references = getOriginalReferences(firestore, { mediaId, chunkCount: media.chunkCount });
  const chunks = await firestore.getAll(...references);
  const isDeleted = chunks.some((chunk) => !chunk.exists);
  return isDeleted ? null : Buffer.concat(chunks.map((chunk) => chunk.get('bytes')));
}

export function deleteMediaDocuments(firestore, { mediaId, chunkCount }) {
  const batch = firestore.batch();
  batch.delete(firestore.doc(`media/${mediaId}`));
  batch.delete(getChunkReference(firestore, mediaId, THUMBNAIL_CHUNK_ID));
  for (const reference of getOriginalReferences(firestore, { mediaId, chunkCount })) {
    batch.delete(reference);
  }
  return batch.commit();
}
