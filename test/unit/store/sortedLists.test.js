import fc from 'fast-check';

import { compareNewestFirst, isLiveRow } from '../../../src/domain/rows';
import { createDatabase } from '../../../src/store/database/database';
import { defineSortedList, MAX_UPDATE_CHANGE_COUNT } from '../../../src/store/database/sortedLists';
import { createFakeStorage } from '../../fakes/fakeStorage';

// Few ids and times, so that writes often hit the same row and rows often compare equal.
const rowArbitrary = fc.record({
  id: fc.nat(12).map(String),
  createdAt: fc.nat(2),
  deletedAt: fc.constantFrom(null, null, 1),
  isRemoved: fc.constantFrom(false, false, false, true),
});
const writesArbitrary = fc.array(fc.array(rowArbitrary, { maxLength: 4 }));

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({ id: `${index}`, createdAt: index }));
}

/** Returns a table of `rows` whose list has been read once. */
async function openTable(rows, compareRows = compareNewestFirst) {
  const storage = createFakeStorage();
  const database = createDatabase({ storage, scope: 'ana', shardCapacities: { notes: 4 } });
  const listRows = defineSortedList(isLiveRow, compareRows);

  function writeRows(nextRows) {
    return database.write((batch) => {
      for (const row of nextRows) {
        if (row.isRemoved) batch.deleteRow('notes', row.id);
        else batch.putRow('notes', row);
      }
    });
  }

  function getList() {
    return listRows(database.getTables().notes);
  }

  await database.load();
  await writeRows(rows);
  getList();
  return { writeRows, getList, getRows: () => [...database.getTables().notes.values()] };
}

describe('a sorted list', () => {
  test('equals a stable sort of its table after any sequence of writes', async () => {
    const property = fc.asyncProperty(writesArbitrary, async (writes) => {
      const { writeRows, getList, getRows } = await openTable([]);

      for (const rows of writes) {
        await writeRows(rows);

        expect(getList()).toEqual(getRows().filter(isLiveRow).sort(compareNewestFirst));
      }
    });

    await fc.assert(property, { numRuns: 1000, seed: 1 });
  });

  test('takes in a new row without comparing every row', async () => {
    const compareRows = jest.fn(compareNewestFirst);
    const { writeRows, getList } = await openTable(buildRows(1000), compareRows);
    compareRows.mockClear();

    await writeRows([{ id: 'new', createdAt: 500 }]);
    getList();

    expect(compareRows.mock.calls.length).toBeLessThan(20);
  });

  test('keeps its identity through a write that changes none of its rows', async () => {
    const { writeRows, getList } = await openTable(buildRows(3));
    const previousList = getList();

    await writeRows([{ id: 'deleted', createdAt: 1, deletedAt: 1 }]);

    expect(getList()).toBe(previousList);
  });

  test('is rebuilt after a write that is too large for an update', async () => {
    const { writeRows, getList } = await openTable([]);
    const rows = buildRows(MAX_UPDATE_CHANGE_COUNT + 1);

    await writeRows(rows);

    expect(getList()).toEqual(rows.toReversed());
  });
});
