import { useEffect, useState } from 'react';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

function getCurrentHeight() {
  return KeyboardController.isVisible() ? KeyboardController.state().height : 0;
}

/**
 * The height of the keyboard in points, or 0 once it starts to close. The library's useKeyboardState
 * changes only after it has closed, which would leave a gap under a sheet until then.
 */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(getCurrentHeight);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', (event) => setHeight(event.height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0)),
      // A component that mounts while the keyboard closes has missed keyboardWillHide.
      KeyboardEvents.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
