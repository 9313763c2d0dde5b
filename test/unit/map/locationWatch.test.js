import { watchLocation } from '../../../src/store/locationWatch';
import { createFakeLocation } from '../../fakes/fakeLocation';
import { PORTO } from '../../support/mapData';
import { waitUntil } from '../../support/waitUntil';

async function startWatch(permission) {
  const location = createFakeLocation();
  location.permissionState.status = permission;
  const updates = [];
  const stopWatching = watchLocation({ location }, (update) => updates.push(update));
  await waitUntil(() => updates.length > 0);
  return { location, updates, stopWatching };
}

test('never prompts for permission', async () => {
  const { location } = await startWatch('askable');

  expect(location.permissionState.promptCount).toBe(0);
});

test('reports no position without permission', async () => {
  const { updates } = await startWatch('blocked');

  expect(updates).toEqual([{ status: 'blocked', position: null }]);
});

test('reports each new position', async () => {
  const { location, updates } = await startWatch('granted');

  await location.setPosition(PORTO);

  expect(updates.at(-1).position).toMatchObject(PORTO);
});

test('reports nothing once it is stopped', async () => {
  const { location, updates, stopWatching } = await startWatch('granted');

  stopWatching();
  await location.setPosition(PORTO);

  expect(updates).toHaveLength(1);
});
