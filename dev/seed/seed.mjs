import { randomBytes } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { buildCircleDocuments } from './circleDocuments.mjs';
import { PEOPLE } from './data/people.mjs';
import { writeFeedRows } from './feedRows.mjs';
import { storeArtwork } from './images.mjs';
import { buildLibraryDocuments } from './libraryDocuments.mjs';
import { ADMIN_ENVIRONMENT, PORTS, PROJECT_ID } from '../backend/settings.js';
import { createLocalConfig } from '../localConfig.js';

// Set here, so that no caller can seed anything but the emulators.
Object.assign(process.env, ADMIN_ENVIRONMENT);
const app = initializeApp({ projectId: PROJECT_ID }, 'seed');
const auth = getAuth(app);
const firestore = getFirestore(app);

function createUniqueSuffix() {
  return randomBytes(3).toString('hex');
}

function createAuthUser({ userId, email }) {
  return auth.createUser({ uid: userId, email, emailVerified: true });
}

/** Returns `{ path, data, image }` for each document. `image` describes the artwork of one field. */
function buildDocuments(context) {
  return [...buildCircleDocuments(context), ...buildLibraryDocuments(context)];
}

async function writeDocuments(documents, host) {
  const { functionsUrl } = createLocalConfig({ host, ports: PORTS });
  const batch = firestore.batch();

  async function addDocument({ path, data, image }) {
    const imageFields = image?.artwork
      ? { [image.fieldName]: await storeArtwork(firestore, { image, functionsUrl }) }
      : {};
    batch.set(firestore.doc(path), { ...data, ...imageFields });
  }

  await Promise.all(documents.map(addDocument));
  await batch.commit();
}

/** Writes the sample accounts unless they exist. Their image URLs point at `host`. */
export async function seedAccounts({ host }) {
  const existingProfile = await firestore.doc(`users/${PEOPLE.ana.userId}`).get();
  if (existingProfile.exists) return;

  const documents = buildDocuments({ people: PEOPLE, now: new Date() });
  await Promise.all(Object.values(PEOPLE).map(createAuthUser));
  await writeDocuments(documents, host);
  for (const person of Object.values(PEOPLE)) {
    await writeFeedRows(firestore, { people: PEOPLE, documents, person });
  }
}

/** Creates an Auth user who has no profile yet, and returns it. */
export async function createNewcomer() {
  const suffix = createUniqueSuffix();
  const person = { userId: `newcomer-${suffix}`, email: `newcomer.${suffix}@example.com` };
  await createAuthUser(person);
  return person;
}
