import { setTimeout as delay } from 'node:timers/promises';

import fc from 'fast-check';

import { expectConsistentState, runSequence, sequenceArbitrary } from './faultSequence';
import { isShared } from '../fakes/memoryQueries';
import { followAndSync } from '../support/follows';
import { createSecondPhone, createSignedInPhone, waitUntilPushed } from '../support/phones';
import { waitUntil } from '../support/waitUntil';

const RUN_COUNT = Number(process.env.FINDLING_EMULATOR_FAULT_RUNS ?? 3);
const SEED = Number(process.env.FINDLING_FAULT_SEED ?? 1);
const PAUSE_STEP_MS = 60;

async function createEnvironment() {
  const ownerPhone = await createSignedInPhone();
  const followerPhone = await createSignedInPhone({ displayName: 'Noor' });
  const phones = [ownerPhone, await createSecondPhone(ownerPhone.user), followerPhone];
  await followAndSync(followerPhone, ownerPhone);

  function syncAllPhones() {
    return Promise.all(phones.map((phone) => phone.account.sync.syncNow()));
  }

  async function haveTriggersFinished() {
    const { backend, userId } = followerPhone.account;
    const feedIds = (await backend.fetchRows('feedRows', { userId })).map((row) => row.refId);
    return [...ownerPhone.getTables().items.values()].every(
      (item) => isShared(item) === feedIds.includes(item.id),
    );
  }

  return {
    phones,
    // These pauses vary the interleaving. No assertion depends on their length.
    advanceTime: (step) => delay(step * PAUSE_STEP_MS),
    async settleSync() {
      await syncAllPhones();
      await Promise.all(phones.map(waitUntilPushed));
      await ownerPhone.account.sync.syncNow();
      await waitUntil(haveTriggersFinished);
      await syncAllPhones();
    },
  };
}

const sequences = fc.sample(sequenceArbitrary, { numRuns: RUN_COUNT, seed: SEED, unbiased: true });

test.each(sequences.map((commands) => [commands]))(
  'fault sequence %# ends consistent on the emulators',
  async (commands) => {
    const environment = await createEnvironment();

    const model = await runSequence(environment, commands);

    await expectConsistentState(environment.phones, model);
  },
);
