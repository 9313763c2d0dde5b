import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { createProjectId, openAdminProject } from './adminProject';
import {
  addServerTimestamps,
  buildBlock,
  buildFollowDocuments,
  buildUserDocuments,
} from './serverDocuments';
import { ROOT_DIRECTORY } from '../../dev/backend/settings';
import { createRowReader } from '../../src/services/rowReader';
import { createRowWriter } from '../../src/services/rowWriter';

// The SDK logs every refusal, and these tests cause them on purpose.
setLogLevel('silent');

/** Each signed-in role is also its uid and its handle. */
const USER_IDS = ['owner', 'follower', 'stranger', 'blocked', 'deleted'];
const SIGNED_OUT = 'anonymous';

export const ROLES = [...USER_IDS, SIGNED_OUT];
export const ACTIVE_ROLES = ['owner', 'follower', 'stranger', 'blocked'];

// `blocked` and `deleted` still follow the owner, as they do until the triggers have run.
const ROLE_DOCUMENTS = {
  ...buildUserDocuments(USER_IDS),
  ...buildFollowDocuments(['follower', 'blocked', 'deleted'], 'owner'),
  'blocks/owner_blocked': buildBlock('owner', 'blocked'),
  'deletionMarkers/deleted': { expiresAt: null },
};

/** Returns a `[role, 'allowed' | 'denied']` row for every role, for `test.each`. */
export function listOutcomes(allowedRoles) {
  return ROLES.map((role) => [role, allowedRoles.includes(role) ? 'allowed' : 'denied']);
}

/** Resolves to 'allowed' or 'denied'. Any failure other than a denial by the rules is thrown. */
export async function getOutcome(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if ((error.cause ?? error).code !== 'permission-denied') throw error;
    return 'denied';
  }
}

/** The app's own reader and writer, and plain writes for documents that the app would not send. */
function createClient(firestore) {
  function addTimestamps(path, fields) {
    return addServerTimestamps(path, fields, serverTimestamp());
  }

  return {
    firestore,
    ...createRowReader(firestore),
    ...createRowWriter(firestore),
    setDocument: (path, fields) => setDoc(doc(firestore, path), addTimestamps(path, fields)),
    updateDocument: (path, fields) =>
      updateDoc(doc(firestore, path), { serverUpdatedAt: serverTimestamp(), ...fields }),
    deleteDocument: (path) => deleteDoc(doc(firestore, path)),
    setDocuments(fieldsByPath) {
      const batch = writeBatch(firestore);
      for (const [path, fields] of Object.entries(fieldsByPath)) {
        batch.set(doc(firestore, path), addTimestamps(path, fields));
      }
      return batch.commit();
    },
  };
}

/** Loads firestore.rules into a project that holds the roles and `documents` before each test. */
export function setUpRulesProject(documents = {}) {
  const projectId = createProjectId();
  const admin = openAdminProject(projectId);
  const clientsByRole = new Map();
  let environment;

  beforeAll(async () => {
    const rules = readFileSync(`${ROOT_DIRECTORY}/firestore.rules`, 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await admin.seedDocuments({ ...ROLE_DOCUMENTS, ...documents });
  });
  afterAll(() => Promise.all([environment.cleanup(), admin.close()]));

  function getClient(role) {
    if (!clientsByRole.has(role)) {
      const context =
        role === SIGNED_OUT
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(role);
      clientsByRole.set(role, createClient(context.firestore()));
    }
    return clientsByRole.get(role);
  }

  return { admin, getClient };
}
