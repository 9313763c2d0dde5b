import { listPersonIds, PERSON_TABLE_NAMES, selectReferencedPersonIds } from './references';
import { USER_QUERY_MAX_RESULTS } from '../../../functions/shared/limits';
import { splitIntoChunks } from '../../domain/steps';
import { putFetchResults } from '../../store/circleRows';
import { createSyncTask } from '../syncTask';
import { subscribeToTables } from '../tableChanges';

/** Every stored profile has been checked since the server time `until` of this cursor. */
const PEOPLE_CURSOR_ID = 'people';

/** Keeps the profile of everyone whom a row on the phone names. */
export function createPeopleWorker(context) {
  const { database, reader, runExclusively, userId } = context;

  async function pullProfiles(personIds) {
    const results = await reader.fetchEach('people', personIds);
    await database.write((batch) => putFetchResults(batch, 'people', results));
  }

  async function processInChunks(values, processChunk) {
    for (const chunk of splitIntoChunks(values, USER_QUERY_MAX_RESULTS)) {
      await runExclusively(() => processChunk(chunk));
    }
  }

  function isMissing(personId) {
    return personId !== userId && !database.getTables().people.has(personId);
  }

  const requestMissingProfiles = createSyncTask(context, () => {
    const personIds = [...selectReferencedPersonIds(database.getTables(), userId)];
    return processInChunks(personIds.filter(isMissing), (chunk) =>
      pullProfiles(chunk.filter(isMissing)),
    );
  });

  /** One count checks a whole chunk: a profile that was edited or deleted drops out of it. */
  async function revalidateProfiles(people, until) {
    const checkedPeople = people.filter((person) => person.serverUpdatedAt <= until);
    const handles = checkedPeople.map((person) => person.handle);
    const unchangedCount =
      handles.length > 0 ? await reader.countRows('usersByHandles', { handles, until }) : 0;

    const verifiedUntil = unchangedCount === handles.length ? until : 0;
    const stalePeople = people.filter((person) => person.serverUpdatedAt > verifiedUntil);
    await pullProfiles(stalePeople.map((person) => person.id));
  }

  const requestRevalidation = createSyncTask(context, async () => {
    const tables = database.getTables();
    const people = [...tables.people.values()];
    const until = tables.cursors.get(PEOPLE_CURSOR_ID)?.until ?? 0;
    await processInChunks(people, (chunk) => revalidateProfiles(chunk, until));

    const nextUntil = people.reduce((time, person) => Math.max(time, person.serverUpdatedAt), 0);
    if (nextUntil <= until) return;
    await database.write((batch) =>
      batch.putRow('cursors', { id: PEOPLE_CURSOR_ID, until: nextUntil }),
    );
  });

  subscribeToTables(database, PERSON_TABLE_NAMES, (changes) => {
    const personIds = changes.flatMap(({ tableName, nextRow }) =>
      listPersonIds(tableName, nextRow),
    );
    if (personIds.some(isMissing)) requestMissingProfiles();
  });

  return { requestRun: () => Promise.all([requestMissingProfiles(), requestRevalidation()]) };
}
