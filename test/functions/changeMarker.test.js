import { handleItemWrite } from '../../functions/src/items/itemWrites';
import { setUpIsolatedProject } from '../support/adminProject';
import { buildItem, buildUserDocuments, ITEM_TOMBSTONE } from '../support/serverDocuments';

const project = setUpIsolatedProject();

beforeEach(() => project.seedDocuments(buildUserDocuments(['ana'])));

/** Removes an item as the operator does, and delivers the event. */
async function removeItem(fields) {
  await project.createDocument('items/heat', buildItem('ana', fields));
  const change = await project.updateDocument('items/heat', ITEM_TOMBSTONE);
  await handleItemWrite(project.firestore, change);
}

test('the operator’s removal of a shared item advances its owner’s marker', async () => {
  await removeItem();

  expect(await project.listIds('changeMarkers')).toEqual(['ana']);
});

test('the removal of a private item writes no marker', async () => {
  await removeItem({ isPrivate: true });

  expect(await project.listIds('changeMarkers')).toEqual([]);
});

test('an event after the deletion of the owner’s profile writes no marker', async () => {
  await project.deleteDocument('users/ana');

  await removeItem();

  expect(await project.listIds('changeMarkers')).toEqual([]);
});
