import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { TabBar } from '../components/layout/TabBar';
import { useHasUnreadConversations } from '../hooks/useHasUnreadConversations';
import { CircleScreen } from '../screens/circle/CircleScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { QuickSaveSheet } from '../screens/quickSave/QuickSaveSheet';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const hasUnreadConversations = useHasUnreadConversations();
  const [isQuickSaveOpen, setIsQuickSaveOpen] = useState(false);

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onAddPress={() => setIsQuickSaveOpen(true)} />}
      >
        <Tabs.Screen name="Library" component={LibraryScreen} />
        <Tabs.Screen name="Map" component={MapScreen} />
        <Tabs.Screen
          name="Circle"
          component={CircleScreen}
          options={{ tabBarBadge: hasUnreadConversations ? 'unread' : undefined }}
        />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
      <QuickSaveSheet isOpen={isQuickSaveOpen} onClose={() => setIsQuickSaveOpen(false)} />
    </>
  );
}
