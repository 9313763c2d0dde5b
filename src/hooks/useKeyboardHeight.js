import { useKeyboardState } from 'react-native-keyboard-controller';

/** The height of the keyboard in points, or 0 while it is closed. */
export function useKeyboardHeight() {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
