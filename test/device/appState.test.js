import { AppState } from 'react-native';

import { mockNativeEvents } from './support/mockNativeEvents';
import { appState } from '../../src/device/appState';

async function recordChanges(states) {
  const emitEvent = mockNativeEvents(AppState.addEventListener);
  const changes = [];
  appState.subscribe((isActive) => changes.push(isActive));
  for (const state of states) await emitEvent(state, 'change');
  return changes;
}

test('reports leaving and returning once each', async () => {
  expect(await recordChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('stays active under a system dialog', async () => {
  expect(await recordChanges(['inactive', 'active'])).toEqual([]);
});
