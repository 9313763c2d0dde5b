import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from '../../src/components/layout/Screen';
import { OverlayProvider } from '../../src/components/overlays/OverlayProvider';

const Stack = createNativeStackNavigator();

/** Renders `element` without a runtime, as the route 'Current' on top of the route 'Previous'. */
export async function renderComponent(element) {
  const navigation = createNavigationContainerRef();

  await renderAsync(
    <SafeAreaProvider>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Current' }] }}
      >
        <OverlayProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous">{() => <Screen />}</Stack.Screen>
            <Stack.Screen name="Current">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </SafeAreaProvider>,
  );

  return { navigation };
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
