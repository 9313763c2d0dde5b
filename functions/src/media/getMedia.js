import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import * as v from 'valibot';

import { readOriginal, readThumbnail } from './mediaDocuments.js';
import { idSchema } from '../idSchemas.js';
import { REGION } from '../settings.js';

const ALLOWED_METHODS = ['GET', 'HEAD'];

// The bytes of an id never change. `private` keeps a deleted photo out of shared caches.
const PHOTO_CACHE_CONTROL = 'private, max-age=31536000, immutable';

const querySchema = v.object({ id: idSchema, size: v.optional(v.literal('thumbnail')) });

function sendError(response, statusCode, message) {
  response.status(statusCode).set('Cache-Control', 'no-store').type('text').send(message);
}

async function serveMedia(request, response) {
  response.set('X-Content-Type-Options', 'nosniff');
  if (!ALLOWED_METHODS.includes(request.method)) {
    response.set('Allow', ALLOWED_METHODS.join(', '));
    sendError(response, 405, `Method ${request.method} is not allowed.`);
    return;
  }
  if (!v.is(querySchema, request.query)) {
    sendError(response, 400, 'Expected the query id=<media id>, and optionally size=thumbnail.');
    return;
  }

  const { id, size } = request.query;
  const readBytes = size === 'thumbnail' ? readThumbnail : readOriginal;
  const bytes = await readBytes(getFirestore(), id);
  if (!bytes) {
    sendError(response, 404, `No photo has the id ${id}.`);
    return;
  }
  response.set('Cache-Control', PHOTO_CACHE_CONTROL).type('jpeg').send(bytes);
}

/** Needs no ID token: the id is unguessable, and is learned only by reading its item or profile. */
export const getMedia = onRequest(
  { region: REGION, cors: true, memory: '512MiB', concurrency: 20 },
  serveMedia,
);
