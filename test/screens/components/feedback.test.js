import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { Button } from '../../../src/components/controls/Button';
import { UserFacingError } from '../../../src/domain/errors';
import { useAction } from '../../../src/hooks/useAction';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { useToast } from '../../../src/hooks/useToast';
import { pressButton, renderComponent } from '../../support/renderComponent';

function ActionButton({ action }) {
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [runAction] = useAction(action);

  function handlePress() {
    runAction({ requestConfirmation, showToast });
  }

  return <Button label="Run" onPress={handlePress} />;
}

async function startAction(action) {
  await renderComponent(<ActionButton action={action} />);
  await pressButton('Run');
}

function showUndoToast(onPress) {
  return startAction(({ showToast }) =>
    showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }),
  );
}

afterEach(() => jest.useRealTimers());

test('a second press is ignored while the action runs', async () => {
  const action = jest.fn(() => new Promise(() => {}));
  await startAction(action);

  await pressButton('Run');

  expect(action).toHaveBeenCalledTimes(1);
});

test('the error of an action is shown in a toast', async () => {
  await startAction(() => Promise.reject(new UserFacingError('That collection is full.')));

  expect(screen.getByText('That collection is full.')).toBeOnTheScreen();
});

test('an action can run again after it failed', async () => {
  const action = jest.fn().mockRejectedValueOnce(new UserFacingError('Try again.'));
  await startAction(action);

  await pressButton('Run');

  expect(action).toHaveBeenCalledTimes(2);
});

test('a failed Undo shows its error', async () => {
  await showUndoToast(() => Promise.reject(new UserFacingError('That save is gone.')));

  await pressButton('Undo');

  expect(screen.getByText('That save is gone.')).toBeOnTheScreen();
});

test.each([
  [5999, 1],
  [6000, 0],
])('%i ms after a toast with an action, %i toasts are shown', async (elapsedMs, expectedCount) => {
  jest.useFakeTimers();
  await showUndoToast(jest.fn());

  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

  expect(screen.queryAllByText('Deleted')).toHaveLength(expectedCount);
});

test.each([
  ['Sign out', 'confirm'],
  ['Sync first', 'secondary'],
  ['Cancel', null],
])('the dialog button "%s" resolves to %s', async (buttonName, expectedChoice) => {
  const dialog = { title: 'Sign out?', confirmLabel: 'Sign out', secondaryLabel: 'Sync first' };
  const handleChoice = jest.fn();
  await startAction(({ requestConfirmation }) => requestConfirmation(dialog).then(handleChoice));

  await pressButton(buttonName);

  expect(handleChoice).toHaveBeenCalledWith(expectedChoice);
});

test('the second press of a double tap does not answer the dialog that the first opened', async () => {
  jest.useFakeTimers();
  const dialog = { title: 'Delete account?', confirmLabel: 'Delete', isDestructive: true };
  const handleChoice = jest.fn();
  await startAction(({ requestConfirmation }) => requestConfirmation(dialog).then(handleChoice));

  await fireEventAsync.press(screen.getByRole('button', { name: 'Delete' }));

  expect(handleChoice).not.toHaveBeenCalled();
});
