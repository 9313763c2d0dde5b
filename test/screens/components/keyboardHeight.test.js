import { act, renderHook } from '@testing-library/react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { useKeyboardHeight } from '../../../src/hooks/useKeyboardHeight';

function emitKeyboardEvent(eventName, height) {
  const [, listener] = KeyboardEvents.addListener.mock.calls.findLast(
    ([name]) => name === eventName,
  );
  act(() => listener({ height }));
}

test('reports the height as the keyboard starts to open', () => {
  const { result } = renderHook(useKeyboardHeight);

  emitKeyboardEvent('keyboardWillShow', 336);

  expect(result.current).toBe(336);
});

test('reports 0 as the keyboard starts to close', () => {
  const { result } = renderHook(useKeyboardHeight);
  emitKeyboardEvent('keyboardWillShow', 336);

  emitKeyboardEvent('keyboardWillHide', 0);

  expect(result.current).toBe(0);
});
