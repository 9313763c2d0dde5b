import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen once, however often it is called. */
export function useGoBack() {
  const navigation = useNavigation();

  return function goBack() {
    // The second press of a double tap arrives while this screen is already leaving.
    if (navigation.isFocused()) navigation.goBack();
  };
}
