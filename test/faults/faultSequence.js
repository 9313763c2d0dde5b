import fc from 'fast-check';

import { createExpectationModel } from './expectationModel';
import { createFaultInjector, FAULT_NAMES } from './faultInjector';
import { ITEM_ACTIONS, OTHER_ACTIONS } from './userActions';
import { StorageError, UserFacingError } from '../../src/domain/errors';
import { saveCollection } from '../../src/store/collections';
import { isShared } from '../fakes/memoryQueries';

const USER_ACTIONS = { ...ITEM_ACTIONS, ...OTHER_ACTIONS };
const OWNER_PHONE_COUNT = 2;

function createCommandArbitrary(type, names, { phoneCount, weight }) {
  const arbitrary = fc.record({
    type: fc.constant(type),
    name: fc.constantFrom(...names),
    phoneIndex: fc.nat(phoneCount - 1),
    argument: fc.nat(4),
  });
  return { arbitrary, weight };
}

/** Phones 0 and 1 belong to one user, and phone 2 to a follower. */
export const sequenceArbitrary = fc.array(
  fc.oneof(
    createCommandArbitrary('action', Object.keys(USER_ACTIONS), { phoneCount: 2, weight: 10 }),
    createCommandArbitrary('fault', FAULT_NAMES, { phoneCount: 3, weight: 4 }),
    createCommandArbitrary('recovery', ['clearFaults'], { phoneCount: 3, weight: 2 }),
    createCommandArbitrary('pause', ['advanceTime'], { phoneCount: 1, weight: 4 }),
  ),
  { minLength: 5, maxLength: 40, size: 'max' },
);

async function runUserAction({ phone, model, collectionId, uniqueText }, { name, argument }) {
  const tables = phone.getTables();
  const items = model.savedItemIds
    .map((id) => tables.items.get(id))
    .filter((row) => row && !row.deletedAt);
  const item = items[argument % items.length];
  if (name in ITEM_ACTIONS && !item) return;

  const collection = tables.collections.get(collectionId);
  try {
    await USER_ACTIONS[name]({ phone, model, item, collection, argument, uniqueText });
  } catch (error) {
    // The user is told of these, such as an Undo after the other phone has deleted the item too.
    if (!(error instanceof StorageError || error instanceof UserFacingError)) throw error;
  }
}

/**
 * Runs `commands`, clears all faults and lets the phones sync. `advanceTime(step)` and `settleSync()`
 * differ between fake timers and the emulators.
 */
export async function runSequence({ phones, advanceTime, settleSync }, commands) {
  const model = createExpectationModel();
  const injectors = phones.map(createFaultInjector);
  const { id: collectionId } = await saveCollection(phones[0].account, {
    title: 'Mixed',
    visibility: 'followers',
  });
  await OTHER_ACTIONS.saveItem({ phone: phones[0], model, argument: 1, uniqueText: 'First' });
  await settleSync();

  for (const [commandIndex, command] of commands.entries()) {
    const phone = phones[command.phoneIndex];
    const injector = injectors[command.phoneIndex];
    // An empty write drains the queue, so that an action changes the rows that it was chosen from.
    await phone.account.database.write(() => {});
    await injector.restartIfCrashed();

    if (command.type === 'action') {
      const step = { phone, model, collectionId, uniqueText: `Text ${commandIndex}` };
      await injector.runOnPhoneClock(() => runUserAction(step, command));
    }
    if (command.type === 'fault') await injector.injectFault(command.name, command.argument);
    if (command.type === 'recovery') await injector.clearFaults();
    if (command.type === 'pause') await advanceTime(command.argument);
  }

  for (const injector of injectors) await injector.clearFaults();
  await settleSync();
  return model;
}

function fetchServerRows({ account }, tableName) {
  return account.backend.fetchRows('ownRows', { tableName, userId: account.userId });
}

function toSyncedTable(rows) {
  return new Map(rows.map((row) => [row.id, { ...row, syncState: 'synced' }]));
}

function listUnexpectedFields(model, item, collection) {
  const { id, title, comment, isPrivate } = item;
  const fields = item.deletedAt
    ? { isDeleted: true }
    : { isDeleted: false, title, comment, isPrivate, isEntry: collection.itemIds.includes(id) };
  return Object.entries(fields).filter(
    ([field, value]) => !model.isExpectedValue(`${id}/${field}`, value),
  );
}

export async function expectConsistentState(phones, model) {
  const items = await fetchServerRows(phones[0], 'items');
  const collections = await fetchServerRows(phones[0], 'collections');

  expect(items.map((item) => item.id).sort()).toEqual(model.savedItemIds.toSorted());
  expect(items.flatMap((item) => listUnexpectedFields(model, item, collections[0]))).toEqual([]);
  expect(items.filter((item) => model.replacedTitles.has(item.title))).toEqual([]);

  for (const phone of phones.slice(0, OWNER_PHONE_COUNT)) {
    expect(phone.getTables().items).toEqual(toSyncedTable(items));
    expect(phone.getTables().collections).toEqual(toSyncedTable(collections));
  }

  const { circleItems, circleCollections } = phones.at(-1).getTables();
  expect(circleItems).toEqual(new Map(items.filter(isShared).map((item) => [item.id, item])));
  expect([...circleCollections.values()]).toMatchObject(collections.filter(isShared));
}
