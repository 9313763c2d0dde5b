import { isAccountDeleted } from '../access.js';
import { createDocumentReader } from '../documents.js';

/** Deletes the Auth user. A user that is already gone counts as success. */
export async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Returns the uid for a verified `email`, creating the Auth user at the first sign-in. */
export async function resolveUserId({ auth, firestore }, email) {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) {
    const isDeleted = await isAccountDeleted(createDocumentReader(firestore), existingUser.uid);
    if (!isDeleted) return existingUser.uid;
    // The deletion is still running. The address gets a new uid, which the marker does not cover.
    await deleteAuthUser(auth, existingUser.uid);
  } else if (existingUser) {
    // Auth's client API can put any address on an account. Its real owner must not sign in there.
    await auth.updateUser(existingUser.uid, { email: `${existingUser.uid}@unverified.invalid` });
  }
  return (await auth.createUser({ email, emailVerified: true })).uid;
}
