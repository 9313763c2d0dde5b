import { createNativeStackNavigator } from '@react-navigation/native-stack';

const NativeStack = createNativeStackNavigator();

/** A stack of `{ name, component, options }` routes. Screens draw their own top bars. */
export function Stack({ routes }) {
  return (
    <NativeStack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map((route) => (
        <NativeStack.Screen key={route.name} {...route} />
      ))}
    </NativeStack.Navigator>
  );
}
