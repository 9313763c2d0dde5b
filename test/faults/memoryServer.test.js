import fc from 'fast-check';

import { expectConsistentState, runSequence, sequenceArbitrary } from './faultSequence';
import { createMemoryServer } from '../fakes/memoryServer';
import { advanceUntilSettled, createMemoryPhone } from '../support/memoryPhones';
import { buildFollow } from '../support/serverDocuments';

const RUN_COUNT = Number(process.env.FINDLING_FAULT_RUNS ?? 200);
const SEED = Number(process.env.FINDLING_FAULT_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 2000;
const PAUSES_MS = [0, 0, 700, 5000, 20_000];

jest.useFakeTimers();

async function createEnvironment() {
  const server = createMemoryServer();
  server.commitRows('follows', [{ id: 'noor_ana', ...buildFollow('noor', 'ana') }]);
  const phones = await Promise.all(
    ['ana', 'ana', 'noor'].map((userId) => createMemoryPhone(server, userId)),
  );

  return {
    phones,
    advanceTime: (step) => jest.advanceTimersByTimeAsync(PAUSES_MS[step]),
    async settleSync() {
      await advanceUntilSettled();
      for (const phone of phones) await phone.account.sync.syncNow();
    },
  };
}

test(
  'two phones and a follower stay consistent through any sequence of faults',
  async () => {
    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (commands) => {
        const environment = await createEnvironment();
        try {
          await expectConsistentState(environment.phones, await runSequence(environment, commands));
        } finally {
          await Promise.all(environment.phones.map((phone) => phone.close()));
        }
      }),
      { numRuns: RUN_COUNT, seed: SEED },
    );
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
