import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { addServerTimestamps } from './serverDocuments';

/** Returns an emulator project id that has no data, and in which no trigger runs. */
export function createProjectId() {
  return `demo-test-${randomUUID().slice(0, 8)}`;
}

/** Admin access to a project. Each single write returns the change that its trigger would get. */
export function openAdminProject(projectId = createProjectId()) {
  const app = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(app);
  const timestamp = FieldValue.serverTimestamp();

  async function readDocument(path) {
    return (await firestore.doc(path).get()).data();
  }

  async function recordChange(path, writeDocument) {
    const reference = firestore.doc(path);
    const before = await readDocument(path);
    await writeDocument(reference);
    return { id: reference.id, before, after: await readDocument(path) };
  }

  return {
    auth: getAuth(app),
    firestore,
    readDocument,
    createDocument: (path, fields) =>
      recordChange(path, (reference) =>
        reference.set(addServerTimestamps(path, fields, timestamp)),
      ),
    updateDocument: (path, fields) =>
      recordChange(path, (reference) =>
        reference.update({ ...fields, serverUpdatedAt: timestamp }),
      ),
    deleteDocument: (path) => recordChange(path, (reference) => reference.delete()),

    async seedDocuments(fieldsByPath) {
      const batch = firestore.batch();
      for (const [path, fields] of Object.entries(fieldsByPath)) {
        batch.set(firestore.doc(path), addServerTimestamps(path, fields, timestamp));
      }
      await batch.commit();
    },

    async listIds(collectionPath) {
      return (await firestore.collection(collectionPath).select().get()).docs.map(({ id }) => id);
    },

    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}

/** Returns an object that holds a new, empty `openAdminProject()` during each test. */
export function setUpIsolatedProject() {
  const project = {};
  beforeEach(() => {
    Object.assign(project, openAdminProject());
  });
  afterEach(() => project.close());
  return project;
}

/** Stands in for Firestore where a handler must return without a read or a write. */
export const UNUSABLE_FIRESTORE = new Proxy(
  {},
  {
    get(target, property) {
      throw new Error(`The handler accessed firestore.${String(property)}.`);
    },
  },
);
