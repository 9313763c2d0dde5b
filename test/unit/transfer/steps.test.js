import { runStepsAsync } from '../../../src/domain/steps';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setTimeout'] });
});

afterEach(() => {
  jest.useRealTimers();
});

test('lets a waiting timer run between two slow steps', async () => {
  const events = [];
  function* runSlowSteps() {
    events.push('first step');
    jest.setSystemTime(Date.now() + 100);
    yield;
    events.push('second step');
  }
  setTimeout(() => events.push('timer'), 0);

  await runStepsAsync(runSlowSteps());

  expect(events).toEqual(['first step', 'timer', 'second step']);
});
