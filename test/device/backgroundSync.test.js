import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundSync } from '../../src/device/backgroundSync';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runRegisteredTask() {
  const [registeredName] = registerTaskAsync.mock.lastCall;
  const [, runTask] = defineTask.mock.calls.findLast(([name]) => name === registeredName);
  return runTask();
}

test('syncs when the system runs the task', async () => {
  const syncInBackground = jest.fn();
  registerBackgroundSync({ syncInBackground });

  await runRegisteredTask();

  expect(syncInBackground).toHaveBeenCalledTimes(1);
});

test('reports a failed sync to the system', async () => {
  jest.spyOn(console, 'error').mockReturnValueOnce();
  registerBackgroundSync({ syncInBackground: () => Promise.reject(new Error('Storage is full')) });

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
});
